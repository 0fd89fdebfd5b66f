import { useNavigation } from '@react-navigation/native';
import Button from '../../components/Button';
import Screen from '../../components/Screen';
import ScreenFooter from '../../components/ScreenFooter';
import ScrollBody from '../../components/ScrollBody';
import StackHeader from '../../components/StackHeader';
import { useUnsavedChangesPrompt } from '../../components/useUnsavedChangesPrompt';
import { updateCase } from '../../services/cases';
import { useAccount } from '../../state/session';
import { useToast } from '../../state/toast';
import { useLongFormAction } from '../../state/useAction';
import { useRecordForm } from '../../state/useRecordForm';
import { formatCaseNumber } from '../../utils/caseText';
import { buildCaseFormValues, MANUAL_CASE_SCHEMA, OWNER_FIELDS_SCHEMA, parseManualCaseValues } from './caseSchema';
import ManualHeaderFields from './ManualHeaderFields';
import OwnerFields from './OwnerFields';

const EditCaseForm = ({ courtCase }) => {
  const navigation = useNavigation();
  const account = useAccount();
  const showToast = useToast();
  const isManual = !courtCase.cnr;
  const schema = isManual ? MANUAL_CASE_SCHEMA : OWNER_FIELDS_SCHEMA;
  const form = useRecordForm(schema, { values: buildCaseFormValues(schema, courtCase) });
  const submitForm = form.handleSubmit((values) => save.mutate(isManual ? parseManualCaseValues(values) : values));
  const allowLeaving = useUnsavedChangesPrompt({ hasChanges: form.formState.isDirty, onSave: submitForm });

  const save = useLongFormAction(async (fields) => {
    await updateCase(account, { caseId: courtCase.id, ...fields });
    allowLeaving();
    navigation.goBack();
    showToast('Case saved.');
  });

  return (
    <Screen header={<StackHeader title="Edit case" subtitle={formatCaseNumber(courtCase)} />}>
      <ScrollBody>
        {isManual && <ManualHeaderFields form={form} />}
        <OwnerFields form={form} />
      </ScrollBody>
      <ScreenFooter>
        <Button fill label="Save" isBusy={save.isPending} onPress={submitForm} />
      </ScreenFooter>
    </Screen>
  );
};

export default EditCaseForm;
