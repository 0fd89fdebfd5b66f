import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Stack from '../../components/Stack';
import { keepAdvocateDate } from '../../services/adjournments';
import { useAccount } from '../../state/session';
import { useToast } from '../../state/toast';
import { useAction } from '../../state/useAction';
import { useToday } from '../../state/useToday';
import { formatNearDate } from '../../utils/dates';
import { getLatestAdjournment } from '../../utils/effectiveNextHearing';
import { useCourtDateAcceptance } from './useCourtDateAcceptance';

/** Asks the owner which date is right when the court's differs from the one that they entered. */
const DateConflictPrompt = ({ courtCase }) => {
  const account = useAccount();
  const today = useToday();
  const showToast = useToast();
  const courtDateText = formatNearDate(courtCase.nextHearing, today);
  const advocateDateText = formatNearDate(getLatestAdjournment(courtCase).nextDate, today);

  const acceptance = useCourtDateAcceptance(courtCase);
  const rejection = useAction(async () => {
    await keepAdvocateDate(account, { caseId: courtCase.id });
    showToast(`Keeping your date, ${advocateDateText}.`);
  });

  return (
    <>
      <Banner
        icon={TriangleAlert}
        tone="accent"
        title="Which date is right?"
        message={`\neCourts shows ${courtDateText}.\nYou entered ${advocateDateText}.`}
      />
      <Stack horizontal gap={8}>
        <Button fill size="compact" label="Use eCourts date" isBusy={acceptance.isPending} onPress={acceptance.mutate} />
        <Button fill size="compact" variant="soft" label="Keep mine" isBusy={rejection.isPending} onPress={rejection.mutate} />
      </Stack>
    </>
  );
};

export default DateConflictPrompt;
