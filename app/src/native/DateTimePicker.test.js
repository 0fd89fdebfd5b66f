import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import DateTimePicker from './DateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({ DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() } }));
jest.mock('./PickerDialog', () => jest.requireActual('./PickerDialog.android'));

const getDialogOptions = () => DateTimePickerAndroid.open.mock.calls[0][0];

beforeEach(() => jest.clearAllMocks());

it.each([
  ['date', '2027-01-31', new Date(2027, 0, 31)],
  ['time', '07:05', new Date(2000, 0, 1, 7, 5)],
])('opens on the %s %s in local time', (mode, value, expectedDate) => {
  render(<DateTimePicker mode={mode} value={value} onClose={jest.fn()} />);

  expect(getDialogOptions().value).toEqual(expectedDate);
});

it.each([
  ['date', '2027-01-31', '2027-02-01'],
  ['time', '07:05', '00:30'],
])('closes with the chosen %s', (mode, value, expectedValue) => {
  const onClose = jest.fn();
  render(<DateTimePicker mode={mode} value={value} onClose={onClose} />);

  getDialogOptions().onValueChange({}, new Date(2027, 1, 1, 0, 30));

  expect(onClose).toHaveBeenCalledWith(expectedValue);
});

it('closes with null when dismissed', () => {
  const onClose = jest.fn();
  render(<DateTimePicker mode="time" value="07:05" onClose={onClose} />);

  getDialogOptions().onDismiss();

  expect(onClose).toHaveBeenCalledWith(null);
});

it('does not open again when its parent renders', () => {
  const { rerender } = render(<DateTimePicker mode="time" value="07:05" onClose={jest.fn()} />);

  rerender(<DateTimePicker mode="time" value="07:05" onClose={jest.fn()} />);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});
