import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Button from '../../components/Button';
import { useOpenOverlay } from '../../state/overlays';
import { useToday } from '../../state/useToday';
import { describeNextDateEntry } from './nextDateEntry';
import NextDateSheet from './NextDateSheet';

const EnterNextDateButton = ({ courtCase }) => {
  const openOverlay = useOpenOverlay();
  const { correctedAdjournment } = describeNextDateEntry(courtCase, useToday());
  const label = correctedAdjournment ? 'Change date' : 'Enter next date';
  return <Button fill size="compact" icon={CalendarPlus} label={label} onPress={() => openOverlay(NextDateSheet, { caseId: courtCase.id })} />;
};

export default EnterNextDateButton;
