import { yupResolver } from '@hookform/resolvers/yup';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useController, useForm } from 'react-hook-form';
import styled from 'styled-components/native';
import { object, string } from 'yup';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Dialog from '../../components/Dialog';
import ErrorBanner from '../../components/ErrorBanner';
import NextDatePicker from '../../components/NextDatePicker';
import NoteField from '../../components/NoteField';
import Sheet from '../../components/Sheet';
import SundayWarning from '../../components/SundayWarning';
import { useAdjournmentRemoval } from '../../components/useAdjournmentRemoval';
import { UNSAVED_CHANGES_DIALOG } from '../../components/useUnsavedChangesPrompt';
import { saveAdjournment } from '../../services/adjournments';
import { useOpenOverlay } from '../../state/overlays';
import { useAccount } from '../../state/session';
import { useToast } from '../../state/toast';
import { useFormAction } from '../../state/useAction';
import { useNoteDraft } from '../../state/useNoteDraft';
import { useToday } from '../../state/useToday';
import { formatCaseNumber } from '../../utils/caseText';
import { formatDate, formatNearDate } from '../../utils/dates';
import { joinParts } from '../../utils/text';
import { LINE_SCHEMA, NOTE_TEXT_SCHEMA } from '../../utils/textSchemas';
import { describeNextDateEntry, formatDayName } from './nextDateEntry';
import PurposeField from './PurposeField';

const NEXT_DATE_SCHEMA = object({
  nextDate: string().required('Choose the next date in the calendar.'),
  purpose: LINE_SCHEMA,
  noteText: NOTE_TEXT_SCHEMA,
});

const NextDateForm = ({ courtCase, drafts, onClose }) => {
  const account = useAccount();
  const today = useToday();
  const openOverlay = useOpenOverlay();
  const showToast = useToast();
  const { hearingDate, minDate, currentDate, summary, correctedAdjournment, isOverridden } = describeNextDateEntry(courtCase, today);
  const draft = useNoteDraft({ courtCase, hearingDate, drafts });
  const removal = useAdjournmentRemoval(courtCase, correctedAdjournment, onClose);

  const {
    control,
    handleSubmit,
    formState: { isDirty, errors },
  } = useForm({
    defaultValues: {
      nextDate: correctedAdjournment?.nextDate ?? '',
      purpose: correctedAdjournment?.purpose || courtCase.nextPurpose,
      noteText: draft.initial.text,
    },
    resolver: yupResolver(NEXT_DATE_SCHEMA),
    mode: 'onChange',
  });
  const { field: dateField } = useController({ control, name: 'nextDate' });

  const saving = useFormAction(async ({ nextDate, purpose, noteText }) => {
    await saveAdjournment(account, { caseId: courtCase.id, nextDate, purpose, note: { ...draft.initial, text: noteText } });
    onClose();
    showToast(`Next date saved: ${formatDate(nextDate)}.`);
  });
  const submitForm = handleSubmit((values) => saving.mutate(values));

  const confirmClosing = async () => {
    const choice = await openOverlay(Dialog, UNSAVED_CHANGES_DIALOG);
    if (choice === 'save') submitForm();
    if (choice === 'discard') {
      // A draft from before the sheet opened is not among the changes that the user discards.
      draft.storeText(draft.initial.text);
      onClose();
    }
  };

  const problem = isOverridden
    ? `eCourts records a later hearing, on ${formatDate(courtCase.lastHearingDate)}, so its date stands. Check this phone’s date.`
    : errors.nextDate?.message;
  const hasDate = dateField.value >= minDate;
  const footer = (
    <>
      {problem && <Banner icon={TriangleAlert} tone="accent" message={problem} />}
      <ErrorBanner error={saving.error ?? draft.error} />
      <SundayWarning date={dateField.value} />
      <Button
        label={hasDate ? `Save ${formatNearDate(dateField.value, today)}` : 'Choose a date'}
        disabled={!hasDate || isOverridden}
        isBusy={saving.isPending}
        onPress={submitForm}
      />
    </>
  );

  return (
    <Sheet
      title="Next date"
      subtitle={joinParts([formatCaseNumber(courtCase), summary])}
      gap={8}
      footer={footer}
      onClose={isDirty ? confirmClosing : onClose}>
      <NextDatePicker
        value={dateField.value}
        minDate={minDate}
        initialMonth={dateField.value || currentDate || minDate}
        onChange={dateField.onChange}
      />
      <PurposeField control={control} />
      <CompactNoteField
        control={control}
        draft={draft}
        label={`Note for ${formatDayName(draft.initial.hearingDate, today)}`}
        placeholder="What happened (optional)"
      />
      {correctedAdjournment && <Button label="Remove my date" variant="dangerText" size="compact" onPress={removal.mutate} />}
    </Sheet>
  );
};

const CompactNoteField = styled(NoteField)`
  min-height: 48px;
  max-height: 120px;
`;

export default NextDateForm;
