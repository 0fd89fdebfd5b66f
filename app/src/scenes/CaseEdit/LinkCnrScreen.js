import { useState } from 'react';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import CasePreviewCard from '../../components/CasePreviewCard';
import CnrField from '../../components/CnrField';
import Screen from '../../components/Screen';
import ScreenFooter from '../../components/ScreenFooter';
import ScrollBody from '../../components/ScrollBody';
import StackHeader from '../../components/StackHeader';
import { linkCnr } from '../../services/cases';
import { useAccount } from '../../state/session';
import { useToast } from '../../state/toast';
import { useAction } from '../../state/useAction';
import { useCnrLookup } from '../../state/useCnrLookup';

const LOOKUP_ERRORS = {
  notFound: 'No case found for this CNR',
  duplicate: 'This CNR is already in your diary.',
};

const LinkCnrScreen = ({ navigation, route }) => {
  const account = useAccount();
  const showToast = useToast();
  const [cnr, setCnr] = useState('');
  const lookup = useCnrLookup(cnr);
  const error = LOOKUP_ERRORS[lookup.status];

  const link = useAction(async () => {
    await linkCnr(account, { caseId: route.params.caseId, cnr });
    navigation.goBack();
    showToast('CNR linked.');
  });

  return (
    <Screen header={<StackHeader title="Link a CNR" />}>
      <ScrollBody>
        <AppText color="textMuted">The court’s record replaces the details that you typed. Your notes, clients and files stay.</AppText>
        <CnrField value={cnr} error={error} onChange={setCnr} />
        {lookup.status === 'found' && <CasePreviewCard record={lookup.record} />}
      </ScrollBody>
      <ScreenFooter>
        <Button
          fill
          label="Link CNR"
          disabled={lookup.status === 'incomplete' || Boolean(error)}
          isBusy={lookup.status === 'loading' || link.isPending}
          onPress={link.mutate}
        />
      </ScreenFooter>
    </Screen>
  );
};

export default LinkCnrScreen;
