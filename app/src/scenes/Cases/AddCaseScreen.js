import { useCallback, useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import Button from '../../components/Button';
import CnrField from '../../components/CnrField';
import ErrorBanner from '../../components/ErrorBanner';
import Screen from '../../components/Screen';
import ScreenFooter from '../../components/ScreenFooter';
import ScrollBody from '../../components/ScrollBody';
import StackHeader from '../../components/StackHeader';
import { addCaseFromLookup } from '../../services/portal/portal';
import { useAccount } from '../../state/session';
import { useToast } from '../../state/toast';
import { useFormAction } from '../../state/useAction';
import { useCnrLookup } from '../../state/useCnrLookup';
import CnrLookupResult from './CnrLookupResult';

const SAVABLE_STATUSES = ['loading', 'found', 'offline', 'needsPortal', 'failed'];

const AddCaseScreen = ({ navigation, route }) => {
  const account = useAccount();
  const showToast = useToast();
  const [cnr, setCnr] = useState('');
  const lookup = useCnrLookup(cnr, route.params?.portalLookup);

  const openPortal = useCallback(() => {
    Keyboard.dismiss();
    navigation.navigate('PortalPreview', { cnr });
  }, [navigation, cnr]);

  const saveCase = useFormAction(async () => {
    const caseId = await addCaseFromLookup(account, { cnr, lookup });
    showToast(lookup.record ? 'Case added to your diary.' : 'CNR saved.');
    navigation.replace('CaseDetail', { caseId });
  });

  useEffect(() => {
    if (lookup.status === 'found') Keyboard.dismiss();
    if (lookup.status === 'needsPortal') openPortal();
    if (lookup.status === 'duplicate') {
      showToast('This case is already in your diary.');
      navigation.replace('CaseDetail', { caseId: lookup.caseId });
    }
  }, [lookup.status, lookup.caseId, navigation, openPortal, showToast]);

  return (
    <Screen header={<StackHeader title="Add case" />}>
      <ScrollBody>
        <CnrField value={cnr} error={lookup.status === 'notFound' ? 'No case found for this CNR' : undefined} onChange={setCnr} />
        <ErrorBanner error={saveCase.error} />
        <CnrLookupResult lookup={lookup} onOpenPortal={openPortal} />
        {['incomplete', 'notFound'].includes(lookup.status) && (
          <Button label="Add a case without a CNR" variant="text" onPress={() => navigation.replace('AddManualCase')} />
        )}
      </ScrollBody>
      <ScreenFooter>
        <Button fill label="Cancel" variant="soft" onPress={navigation.goBack} />
        <Button fill label="Save" disabled={!SAVABLE_STATUSES.includes(lookup.status)} isBusy={saveCase.isPending} onPress={saveCase.mutate} />
      </ScreenFooter>
    </Screen>
  );
};

export default AddCaseScreen;
