import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { View } from 'react-native';
import AppProviders from '../AppProviders';
import FormScrollView from './FormScrollView';
import TextField from './TextField';

const setHeight = (element, height) => fireEvent(element, 'layout', { nativeEvent: { layout: { height } } });

const setViewportHeight = (height) => setHeight(screen.getByTestId('form'), height);

const setFieldFrame = ({ top, height }) => {
  View.prototype.measureLayout.mockImplementation((ancestor, onSuccess) => onSuccess(0, top, 320, height));
  setHeight(screen.getByLabelText('Name'), height);
};

const focusField = () => fireEvent(screen.getByLabelText('Name'), 'focus');

/** Renders a 76-point field at `fieldTop` in a 500-point viewport, and returns the scroll view's `scrollTo` mock. */
const renderForm = ({ fieldTop }) => {
  const ref = createRef();
  render(
    <AppProviders>
      <FormScrollView ref={ref} testID="form">
        <TextField label="Name" />
      </FormScrollView>
    </AppProviders>
  );
  setViewportHeight(500);
  setFieldFrame({ top: fieldTop, height: 76 });
  return ref.current.scrollTo.mockClear();
};

it('does not scroll when the focused field is in view', () => {
  const scrollTo = renderForm({ fieldTop: 300 });

  focusField();

  expect(scrollTo).not.toHaveBeenCalled();
});

it('scrolls to the focused field when the keyboard shortens the viewport', () => {
  const scrollTo = renderForm({ fieldTop: 300 });
  focusField();

  setViewportHeight(200);

  expect(scrollTo).toHaveBeenLastCalledWith({ y: 184 });
});

it('does not scroll to a field without focus', () => {
  const scrollTo = renderForm({ fieldTop: 300 });

  setViewportHeight(200);

  expect(scrollTo).not.toHaveBeenCalled();
});

it('scrolls back to a focused field above the viewport', () => {
  const scrollTo = renderForm({ fieldTop: 20 });
  fireEvent.scroll(screen.getByTestId('form'), { nativeEvent: { contentOffset: { y: 250 } } });

  focusField();

  expect(scrollTo).toHaveBeenLastCalledWith({ y: 12 });
});

it('scrolls to an error that appears below the focused field', () => {
  const scrollTo = renderForm({ fieldTop: 416 });
  focusField();

  setFieldFrame({ top: 416, height: 100 });

  expect(scrollTo).toHaveBeenLastCalledWith({ y: 24 });
});

it('leaves the scroll position inside a field that is taller than the viewport', () => {
  const scrollTo = renderForm({ fieldTop: 20 });
  setFieldFrame({ top: 20, height: 900 });
  fireEvent.scroll(screen.getByTestId('form'), { nativeEvent: { contentOffset: { y: 250 } } });

  focusField();

  expect(scrollTo).not.toHaveBeenCalled();
});
