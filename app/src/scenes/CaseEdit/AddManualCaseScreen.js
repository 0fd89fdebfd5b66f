import { yupResolver } from '@hookform/resolvers/yup';
import { useRef } from 'react';
import { useController, useForm } from 'react-hook-form';
import Button from '../../components/Button';
import DateField from '../../components/DateField';
import Divider from '../../components/Divider';
import Screen from '../../components/Screen';
import ScreenFooter from '../../components/ScreenFooter';
import ScrollBody from '../../components/ScrollBody';
import StackHeader from '../../components/StackHeader';
import { useUnsavedChangesPrompt } from '../../components/useUnsavedChangesPrompt';
import { addManualCase } from '../../services/cases';
import { useAccount } from '../../state/session';
import { useToast } from '../../state/toast';
import { useLongFormAction } from '../../state/useAction';
import { formatCaseNumber } from '../../utils/caseText';
import { buildCaseFormValues, NEW_MANUAL_CASE_SCHEMA, parseManualCaseValues } from './caseSchema';
import ManualHeaderFields from './ManualHeaderFields';
import OwnerFields from './OwnerFields';

const AddManualCaseScreen = ({ navigation }) => {
  const account = useAccount();
  const showToast = useToast();
  const scrollViewRef = useRef(null);
  const form = useForm({ defaultValues: buildCaseFormValues(NEW_MANUAL_CASE_SCHEMA, {}), resolver: yupResolver(NEW_MANUAL_CASE_SCHEMA) });
  const nextDate = useController({ control: form.control, name: 'nextDate' });

  const save = useLongFormAction(async (values) => {
    const caseId = await addManualCase(account, parseManualCaseValues(values));
    showToast(`${formatCaseNumber(values)} added to your diary.`);
    return caseId;
  });

  const openCase = (caseId) => {
    allowLeaving();
    navigation.replace('CaseDetail', { caseId });
  };

  const startNextCase = (caseId, { court, establishment }) => {
    form.reset(buildCaseFormValues(NEW_MANUAL_CASE_SCHEMA, { court, establishment }));
    scrollViewRef.current.scrollTo({ y: 0 });
  };

  const saveAndOpen = form.handleSubmit((values) => save.mutate(values, { onSuccess: openCase }));
  const saveAndAddAnother = form.handleSubmit((values) => save.mutate(values, { onSuccess: startNextCase }));
  const allowLeaving = useUnsavedChangesPrompt({ hasChanges: form.formState.isDirty, onSave: saveAndOpen });

  return (
    <Screen header={<StackHeader title="Case without a CNR" subtitle="You keep its dates. A CNR can be linked later." />}>
      <ScrollBody ref={scrollViewRef}>
        <ManualHeaderFields form={form} />
        <DateField label="Next date" value={nextDate.field.value} error={nextDate.fieldState.error?.message} onChange={nextDate.field.onChange} />
        <Divider />
        <OwnerFields form={form} />
      </ScrollBody>
      <ScreenFooter>
        <Button label="Save and add another" variant="soft" disabled={save.isPending} onPress={saveAndAddAnother} />
        <Button fill label="Save" isBusy={save.isPending} onPress={saveAndOpen} />
      </ScreenFooter>
    </Screen>
  );
};

export default AddManualCaseScreen;
