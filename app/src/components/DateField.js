import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import { useDevice } from '../state/device';
import { formatShortDate, getToday } from '../utils/dates';
import SelectField from './SelectField';

/** A field for one date, chosen in the phone's own picker. */
const DateField = ({ value, onChange, placeholder = 'Choose a date', ...selectFieldProps }) => {
  const { DateTimePicker } = useDevice().views;
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const closePicker = (date) => {
    setIsPickerOpen(false);
    if (date) onChange(date);
  };

  return (
    <>
      <SelectField
        icon={Calendar}
        text={value && formatShortDate(value)}
        placeholder={placeholder}
        onPress={() => setIsPickerOpen(true)}
        {...selectFieldProps}
      />
      {isPickerOpen && <DateTimePicker mode="date" value={value || getToday()} onClose={closePicker} />}
    </>
  );
};

export default DateField;
