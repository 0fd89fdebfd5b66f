import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { object } from 'yup';
import Button from '../../components/Button';
import ErrorBanner from '../../components/ErrorBanner';
import FormTextField from '../../components/FormTextField';
import OfflineNotice from '../../components/OfflineNotice';
import Sheet from '../../components/Sheet';
import { useConfirm } from '../../components/useConfirm';
import { shareWithAdvocate } from '../../services/shares';
import { useAccount, useUser } from '../../state/session';
import { useSyncStatus } from '../../state/syncStatus';
import { useToast } from '../../state/toast';
import { useFormAction } from '../../state/useAction';
import { formatCaseNumber } from '../../utils/caseText';
import { EMAIL_SCHEMA } from '../../utils/emailSchema';

const buildShareSchema = (user) =>
  object({
    granteeEmail: EMAIL_SCHEMA.required('Enter the advocate’s email address.').notOneOf(
      [user.email],
      'This is your own email. Enter the other advocate’s.'
    ),
  });

const AdvocateShareSheet = ({ courtCase, onClose }) => {
  const account = useAccount();
  const user = useUser();
  const { isOnline } = useSyncStatus();
  const requestConfirmation = useConfirm();
  const showToast = useToast();
  const { control, getValues, handleSubmit } = useForm({ defaultValues: { granteeEmail: '' }, resolver: yupResolver(buildShareSchema(user)) });
  const shareCase = useFormAction(async ({ granteeEmail }) => {
    await shareWithAdvocate(account, { caseId: courtCase.id, granteeEmail });
    onClose();
    showToast(`Shared with ${granteeEmail}.`);
  });
  const submitForm = handleSubmit((values) => shareCase.mutate(values));

  const requestClose = async () => {
    const question = { title: 'Close without sharing?', message: 'The email that you typed will be lost.', confirmLabel: 'Discard' };
    if (!getValues('granteeEmail') || shareCase.isPending || (await requestConfirmation(question))) onClose();
  };

  const shareButton = <Button label="Share" disabled={!isOnline} isBusy={shareCase.isPending} onPress={submitForm} />;

  return (
    <Sheet title="Share with an advocate" subtitle={formatCaseNumber(courtCase)} footer={shareButton} onClose={requestClose}>
      <OfflineNotice message="Connect to share this case." />
      <FormTextField
        control={control}
        name="granteeEmail"
        label="Advocate’s email"
        hint="If they are new to Peshi, they get the case when they first sign in with this email."
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        inputMode="email"
        returnKeyType="send"
        onSubmitEditing={submitForm}
      />
      <ErrorBanner error={shareCase.error} />
    </Sheet>
  );
};

export default AdvocateShareSheet;
