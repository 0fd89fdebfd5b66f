import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Text } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { ThemeProvider } from 'styled-components/native';
import { pressControl, renderApp } from '../../test/renderApp';
import { lightTheme } from '../theme';
import KeyboardArea from './KeyboardArea';
import { useBottomInset } from './useBottomInset';

const KEYBOARD_EVENT = { endCoordinates: { screenX: 0, screenY: 350, width: 360, height: 290 } };

const showKeyboard = () => act(async () => DeviceEventEmitter.emit('keyboardWillShow', KEYBOARD_EVENT));
const hideKeyboard = () => act(async () => DeviceEventEmitter.emit('keyboardWillHide', KEYBOARD_EVENT));

const BottomInset = () => <Text>{useBottomInset()}</Text>;

const renderArea = async () => {
  render(
    <SafeAreaInsetsContext value={{ top: 47, right: 0, bottom: 34, left: 0 }}>
      <ThemeProvider theme={lightTheme}>
        <KeyboardArea>
          <BottomInset />
        </KeyboardArea>
      </ThemeProvider>
    </SafeAreaInsetsContext>
  );
  const layoutEvent = { persist: () => {}, nativeEvent: { layout: { x: 0, y: 0, width: 360, height: 640 } } };
  await act(async () => fireEvent(screen.root, 'layout', layoutEvent));
};

it('pads the app by the height of the keyboard', async () => {
  await renderArea();

  await showKeyboard();

  expect(screen.root).toHaveStyle({ paddingBottom: 290 });
});

it('removes the bottom inset while the keyboard is open', async () => {
  await renderArea();

  await showKeyboard();

  expect(screen.getByText('0')).toBeOnTheScreen();
});

it('restores the bottom inset when the keyboard closes', async () => {
  await renderArea();
  await showKeyboard();

  await hideKeyboard();

  expect(screen.getByText('34')).toBeOnTheScreen();
});

it('hides the tab bar while the keyboard is open', async () => {
  await renderApp();

  await showKeyboard();

  expect(screen.queryByRole('tab', { name: 'Diary' })).toBeNull();
});

it('shrinks the title of a pushed screen while the keyboard is open', async () => {
  await renderApp();
  await pressControl('button', 'Add case by CNR');

  await showKeyboard();

  expect(await screen.findByRole('heading', { name: 'Add case' })).toHaveStyle({ fontSize: 16 });
});
