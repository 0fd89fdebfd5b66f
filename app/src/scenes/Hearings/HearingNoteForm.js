import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { useForm, useWatch } from 'react-hook-form';
import styled from 'styled-components/native';
import { object } from 'yup';
import Button from '../../components/Button';
import CompactHeader from '../../components/CompactHeader';
import ErrorBanner from '../../components/ErrorBanner';
import IconButton from '../../components/IconButton';
import NoteField from '../../components/NoteField';
import Screen from '../../components/Screen';
import ScreenFooter from '../../components/ScreenFooter';
import { useConfirm } from '../../components/useConfirm';
import { useUnsavedChangesPrompt } from '../../components/useUnsavedChangesPrompt';
import { deleteNote, getNote, saveNote } from '../../services/notes';
import { useAccount } from '../../state/session';
import { useToast } from '../../state/toast';
import { useAction, useFormAction } from '../../state/useAction';
import { useNoteDraft } from '../../state/useNoteDraft';
import { formatCaseNumber, formatShortCaseTitle } from '../../utils/caseText';
import { formatDate } from '../../utils/dates';
import { joinParts } from '../../utils/text';
import { NOTE_TEXT_SCHEMA } from '../../utils/textSchemas';

const NOTE_SCHEMA = object({ noteText: NOTE_TEXT_SCHEMA });

const DELETION_DIALOG = {
  title: 'Delete this note?',
  message: 'Every version of it is removed from all your phones. This can’t be undone.',
  confirmLabel: 'Delete note',
};

const HearingNoteForm = ({ courtCase, hearingDate, drafts }) => {
  const navigation = useNavigation();
  const account = useAccount();
  const showToast = useToast();
  const requestConfirmation = useConfirm();
  const draft = useNoteDraft({ courtCase, hearingDate, drafts });
  const { control, handleSubmit } = useForm({
    defaultValues: { noteText: draft.initial.text },
    resolver: yupResolver(NOTE_SCHEMA),
    mode: 'onChange',
  });
  const hasChanges = useWatch({ control, name: 'noteText' }) !== draft.initial.baseText;

  const leaveScreen = (message) => {
    allowLeaving();
    navigation.goBack();
    showToast(message);
  };
  const saving = useFormAction(async ({ noteText }) => {
    await saveNote(account, { ...draft.initial, text: noteText });
    leaveScreen(noteText.trim() ? 'Note saved.' : 'No note for this date.');
  });
  const deletion = useAction(async () => {
    if (!(await requestConfirmation(DELETION_DIALOG))) return;
    await deleteNote(account, { caseId: courtCase.id, hearingDate });
    leaveScreen('Note deleted.');
  });
  const submitForm = handleSubmit((values) => saving.mutate(values));
  const allowLeaving = useUnsavedChangesPrompt({ hasChanges, onSave: submitForm, onDiscard: () => draft.storeText(draft.initial.baseText) });

  const header = (
    <CompactHeader
      title="Hearing note"
      subtitle={joinParts([formatCaseNumber(courtCase), formatShortCaseTitle(courtCase)])}
      actions={Boolean(getNote(courtCase, hearingDate).text) && <IconButton icon={Trash} label="Delete note" onPress={deletion.mutate} />}
    />
  );

  return (
    <Screen header={header}>
      <Content>
        <NoteField
          control={control}
          draft={draft}
          label={`Note for ${formatDate(hearingDate)}`}
          placeholder="What happened, and what to prepare"
          hint={draft.initial.text !== draft.initial.baseText ? 'Your unsaved draft is back.' : undefined}
          autoFocus={!draft.initial.text}
          showCounter
          fill
        />
        <ErrorBanner error={saving.error ?? draft.error} />
      </Content>
      <ScreenFooter>
        <Button fill label="Save note" isBusy={saving.isPending} onPress={submitForm} />
      </ScreenFooter>
    </Screen>
  );
};

const Content = styled.View`
  flex: 1;
  gap: 8px;
  padding: 20px 20px 0;
`;

export default HearingNoteForm;
