import Calendar from 'lucide-react-native/icons/calendar';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import styled from 'styled-components/native';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import { useDevice } from '../../state/device';
import { useOpenOverlay } from '../../state/overlays';
import { useToday } from '../../state/useToday';
import { addDays, formatRelativeDate } from '../../utils/dates';

/** The date of a cause list: one tap to the day before or after, and the phone's picker for any other. */
const DayStepper = ({ date, onChange }) => {
  const { DateTimePicker } = useDevice().views;
  const openOverlay = useOpenOverlay();
  const dateText = formatRelativeDate(date, useToday());

  const pickDate = async () => {
    const pickedDate = await openOverlay(DateTimePicker, { mode: 'date', value: date });
    if (pickedDate) onChange(pickedDate);
  };

  return (
    <Line>
      <IconButton icon={ChevronLeft} label="Previous day" color="primary" onPress={() => onChange(addDays(date, -1))} />
      <Button label={dateText} aria-label={`Date: ${dateText}`} icon={Calendar} variant="soft" size="compact" fill onPress={pickDate} />
      <IconButton icon={ChevronRight} label="Next day" color="primary" onPress={() => onChange(addDays(date, 1))} />
    </Line>
  );
};

const Line = styled.View`
  flex-direction: row;
  align-items: center;
  gap: 4px;
  padding: 12px 8px 8px;
`;

export default DayStepper;
