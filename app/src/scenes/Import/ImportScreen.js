import { yupResolver } from '@hookform/resolvers/yup';
import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { object, string } from 'yup';
import Screen from '../../components/Screen';
import StackHeader from '../../components/StackHeader';
import { useConfirm } from '../../components/useConfirm';
import { removeStagedFile } from '../../services/imports';
import { useAccount } from '../../state/session';
import ImportPreview from './ImportPreview';
import ImportResult from './ImportResult';
import ImportSourceForm from './ImportSourceForm';

const SOURCE_SCHEMA = object({ text: string().matches(/\S/, 'Paste or type at least one CNR.') });
const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];
const DISCARD_DIALOG = { title: 'Discard this text?', message: 'Its cases have not been imported.', confirmLabel: 'Discard' };

const ImportScreen = ({ navigation }) => {
  const account = useAccount();
  const requestConfirmation = useConfirm();
  const form = useForm({ defaultValues: { source: 'file', text: '' }, resolver: yupResolver(SOURCE_SCHEMA) });
  const [preview, setPreview] = useState(null);
  const [result, setResult] = useState(null);
  const hasText = Boolean(form.formState.dirtyFields.text);

  usePreventRemove(!result && (hasText || preview !== null), async ({ data }) => {
    if (preview && BACK_ACTION_TYPES.includes(data.action.type)) setPreview(null);
    else if (!hasText || (await requestConfirmation(DISCARD_DIALOG))) navigation.dispatch(data.action);
  });

  useEffect(() => () => removeStagedFile(account).catch(console.warn), [account]);

  const showPreview = (newPreview) => {
    const { createdCount, updatedCount, dateConflicts, rejectedRows } = newPreview;
    const isUpToDate = createdCount + updatedCount + dateConflicts.length + rejectedRows.length === 0;
    setPreview(newPreview);
    if (isUpToDate) setResult(newPreview);
  };

  return (
    <Screen header={<StackHeader title="Import cases" subtitle={preview?.sourceName} />}>
      {!preview && <ImportSourceForm form={form} onPreview={showPreview} />}
      {preview && !result && <ImportPreview preview={preview} onBack={() => setPreview(null)} onImported={setResult} />}
      {result && <ImportResult result={result} />}
    </Screen>
  );
};

export default ImportScreen;
