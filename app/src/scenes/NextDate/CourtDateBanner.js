import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Banner from '../../components/Banner';
import { useToday } from '../../state/useToday';
import { formatNearDate } from '../../utils/dates';
import { getOverriddenCourtDate, getUpcomingDate } from '../../utils/effectiveNextHearing';
import { useCourtDateAcceptance } from './useCourtDateAcceptance';

/** Offers the court's date for a case that awaits one only because the advocate's own date, now past, still overrides it. */
const CourtDateBanner = ({ courtCase }) => {
  const today = useToday();
  const acceptance = useCourtDateAcceptance(courtCase);
  const courtDate = getOverriddenCourtDate(courtCase, today);

  if (!courtDate || getUpcomingDate(courtCase, today)) return null;
  return (
    <Banner
      icon={TriangleAlert}
      tone="accent"
      title={`eCourts shows ${formatNearDate(courtDate, today)}.`}
      actionLabel="Use it"
      onPress={courtCase.role === 'owner' ? () => acceptance.mutate() : undefined}
    />
  );
};

export default CourtDateBanner;
