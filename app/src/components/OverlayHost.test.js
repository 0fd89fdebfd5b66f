import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import AppProviders from '../AppProviders';
import Button from './Button';
import OverlayHost from './OverlayHost';
import { useConfirm } from './useConfirm';

const DeleteButton = ({ onAnswer }) => {
  const requestConfirmation = useConfirm();
  return <Button label="Delete" onPress={() => requestConfirmation({ title: 'Delete?', confirmLabel: 'Delete case' }).then(onAnswer)} />;
};

const openDialog = () => {
  const onAnswer = jest.fn();
  render(
    <AppProviders>
      <OverlayHost>
        <DeleteButton onAnswer={onAnswer} />
      </OverlayHost>
    </AppProviders>
  );
  fireEvent.press(screen.getByRole('button', { name: 'Delete' }));
  return onAnswer;
};

it('hides the screen behind an overlay from screen readers', () => {
  openDialog();

  expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
});

it('treats the Android Back button as Cancel', async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const onAnswer = openDialog();
  const [, pressBack] = addEventListener.mock.lastCall;

  await act(async () => pressBack());

  expect(onAnswer).toHaveBeenCalledWith(false);
});
