import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import Button from '../../components/Button';
import CnrField from '../../components/CnrField';
import ErrorBanner from '../../components/ErrorBanner';
import Sheet from '../../components/Sheet';
import { correctCnr } from '../../services/cases';
import { useAccount } from '../../state/session';
import { useFormAction } from '../../state/useAction';
import { isValidCnr } from '../../utils/cnr';

const CorrectCnrSheet = ({ courtCase, onClose }) => {
  const navigation = useNavigation();
  const account = useAccount();
  const [cnr, setCnr] = useState(courtCase.cnr);
  const saveCnr = useFormAction(async () => {
    const caseId = await correctCnr(account, { caseId: courtCase.id, cnr });
    onClose();
    navigation.dispatch(StackActions.replace('CaseDetail', { caseId }));
  });

  const saveButton = <Button label="Save" disabled={!isValidCnr(cnr) || cnr === courtCase.cnr} isBusy={saveCnr.isPending} onPress={saveCnr.mutate} />;

  return (
    <Sheet title="Correct CNR" footer={saveButton} onClose={onClose}>
      <CnrField value={cnr} onChange={setCnr} />
      <ErrorBanner error={saveCnr.error} />
    </Sheet>
  );
};

export default CorrectCnrSheet;
