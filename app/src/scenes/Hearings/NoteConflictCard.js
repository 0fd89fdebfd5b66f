import Smartphone from 'lucide-react-native/icons/smartphone';
import ExpandableText from '../../components/ExpandableText';
import LinkButton from '../../components/LinkButton';
import Stack from '../../components/Stack';
import { useConfirm } from '../../components/useConfirm';
import { dismissNoteConflict, joinNoteVersions, mergeNoteConflict } from '../../services/notes';
import { useAccount } from '../../state/session';
import { useAction } from '../../state/useAction';
import { NOTE_TEXT_SCHEMA } from '../../utils/textSchemas';
import TimelineCard from './TimelineCard';

const DISMISSAL_DIALOG = {
  title: 'Dismiss this text?',
  message: 'The other version is removed from all your phones. This can’t be undone.',
  confirmLabel: 'Dismiss text',
};

/** The text that lost when two phones edited the same note. */
const NoteConflictCard = ({ courtCase, note }) => {
  const account = useAccount();
  const requestConfirmation = useConfirm();
  const noteKey = { caseId: courtCase.id, hearingDate: note.hearingDate };
  const merge = useAction(() => mergeNoteConflict(account, noteKey));
  const dismissal = useAction(async () => {
    if (await requestConfirmation(DISMISSAL_DIALOG)) await dismissNoteConflict(account, noteKey);
  });

  return (
    <TimelineCard icon={Smartphone} tone="accent" title="Edited on two phones. The other version:">
      <ExpandableText variant="small" text={note.conflictText} />
      {courtCase.role === 'owner' && (
        <Stack horizontal gap={24}>
          {NOTE_TEXT_SCHEMA.isValidSync(joinNoteVersions(note)) && <LinkButton label="Add to note" color="accent" onPress={merge.mutate} />}
          <LinkButton label="Dismiss" color="accent" onPress={dismissal.mutate} />
        </Stack>
      )}
    </TimelineCard>
  );
};

export default NoteConflictCard;
