import { StyleSheet } from 'react-native';
import { useToday } from '../../state/useToday';
import AddNoteButton from './AddNoteButton';

/** Offers a note for today when the timeline has no entry for today. */
const TodayNoteButton = ({ courtCase, entries }) => {
  const today = useToday();
  if (entries.some((entry) => entry.date === today)) return null;
  return (
    <AddNoteButton
      caseId={courtCase.id}
      hearingDate={today}
      label="Add a note for today"
      style={entries.length > 0 ? styles.aboveList : styles.centered}
    />
  );
};

const styles = StyleSheet.create({
  aboveList: { marginTop: -12, marginBottom: 0, marginLeft: -2, gap: 14 },
  centered: { alignSelf: 'center' },
});

export default TodayNoteButton;
