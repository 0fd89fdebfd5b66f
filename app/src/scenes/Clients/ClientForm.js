import { useNavigation } from '@react-navigation/native';
import Button from '../../components/Button';
import Screen from '../../components/Screen';
import ScreenFooter from '../../components/ScreenFooter';
import ScrollBody from '../../components/ScrollBody';
import StackHeader from '../../components/StackHeader';
import { useConfirm } from '../../components/useConfirm';
import { useUnsavedChangesPrompt } from '../../components/useUnsavedChangesPrompt';
import { deleteClient, saveClient } from '../../services/clients';
import { useAccount } from '../../state/session';
import { useToast } from '../../state/toast';
import { useAction, useLongFormAction } from '../../state/useAction';
import { useRecordForm } from '../../state/useRecordForm';
import { formatCaseNumber } from '../../utils/caseText';
import ClientFields from './ClientFields';
import { buildClientFormValues, CLIENT_SCHEMA } from './clientSchema';

/** Edits `client`, or adds one without it. */
const ClientForm = ({ courtCase, client }) => {
  const navigation = useNavigation();
  const account = useAccount();
  const requestConfirmation = useConfirm();
  const showToast = useToast();
  const form = useRecordForm(CLIENT_SCHEMA, { defaultValues: buildClientFormValues(client), values: client && buildClientFormValues(client) });
  const submitForm = form.handleSubmit((values) => save.mutate(values));
  const allowLeaving = useUnsavedChangesPrompt({ hasChanges: form.formState.isDirty, onSave: submitForm });

  const leaveScreen = (message) => {
    allowLeaving();
    navigation.goBack();
    showToast(message);
  };

  const save = useLongFormAction(async (values) => {
    await saveClient(account, { caseId: courtCase.id, clientId: client?.id, ...values });
    leaveScreen('Client saved.');
  });

  const deletion = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: `Delete ${client.name}?`,
      message: 'Their contact details and your notes on them leave this case, and they get no more messages about it.',
      confirmLabel: 'Delete client',
    });
    if (!isConfirmed) return;
    await deleteClient(account, { caseId: courtCase.id, clientId: client.id });
    leaveScreen('Client deleted.');
  });

  return (
    <Screen header={<StackHeader title={client ? 'Edit client' : 'Add client'} subtitle={formatCaseNumber(courtCase)} />}>
      <ScrollBody>
        <ClientFields form={form} caseId={courtCase.id} />
      </ScrollBody>
      <ScreenFooter>
        {client && <Button fill label="Delete" variant="dangerSoft" onPress={deletion.mutate} />}
        <Button fill label="Save" isBusy={save.isPending} onPress={submitForm} />
      </ScreenFooter>
    </Screen>
  );
};

export default ClientForm;
