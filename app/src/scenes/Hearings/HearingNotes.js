import { useNavigation } from '@react-navigation/native';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import Pencil from 'lucide-react-native/icons/pencil';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import AppText from '../../components/AppText';
import ExpandableText from '../../components/ExpandableText';
import AddNoteButton from './AddNoteButton';
import NoteConflictCard from './NoteConflictCard';
import TimelineCard from './TimelineCard';

/** The note of one hearing date, with its unsaved draft and its conflicting text. */
const HearingNotes = ({ courtCase, hearingDate, note, draft }) => {
  const navigation = useNavigation();
  const isOwner = courtCase.role === 'owner';
  const openEditor = () => navigation.navigate('HearingNote', { caseId: courtCase.id, hearingDate });

  const renderNote = () =>
    isOwner ? (
      <TimelineCard icon={Pencil} tone="warning" aria-label={`Edit note: ${note.text}`} onPress={openEditor}>
        <AppText variant="small" color="warning" numberOfLines={8}>
          {note.text}
        </AppText>
      </TimelineCard>
    ) : (
      <TimelineCard icon={StickyNote} tone="warning">
        <ExpandableText variant="small" color="warning" text={note.text} />
      </TimelineCard>
    );

  return (
    <>
      {Boolean(note?.text) && renderNote()}
      {draft && (
        <TimelineCard icon={FilePenLine} tone="neutral" title="Draft, not saved yet" onPress={openEditor}>
          <AppText variant="small" numberOfLines={3}>
            {draft.text}
          </AppText>
        </TimelineCard>
      )}
      {Boolean(note?.conflictText) && <NoteConflictCard courtCase={courtCase} note={note} />}
      {isOwner && !note?.text && !draft && <AddNoteButton caseId={courtCase.id} hearingDate={hearingDate} />}
    </>
  );
};

export default HearingNotes;
