import dayjs from 'dayjs';
import PickerDialog from './PickerDialog';

const VALUE_FORMATS = { date: 'YYYY-MM-DD', time: 'HH:mm' };

// The native pickers show a `Date` in the phone's time zone, which is also how dayjs reads these strings.
const parseValue = (mode, value) => dayjs(mode === 'time' ? `2000-01-01T${value}` : value).toDate();

/** A dialog that calls `onClose` with the chosen value, or with null when cancelled. `mode` is "date" or "time". */
const DateTimePicker = ({ mode, value, onClose }) => (
  <PickerDialog
    mode={mode}
    initialDate={parseValue(mode, value)}
    onConfirm={(date) => onClose(dayjs(date).format(VALUE_FORMATS[mode]))}
    onCancel={() => onClose(null)}
  />
);

export default DateTimePicker;
