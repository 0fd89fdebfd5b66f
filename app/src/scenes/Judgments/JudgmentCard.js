import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Download from 'lucide-react-native/icons/download';
import AppIcon from '../../components/AppIcon';
import DateBlock from '../../components/DateBlock';
import DatedCard from '../../components/DatedCard';
import { useAccount, useUser } from '../../state/session';

/** A card that opens the PDF of `judgment`, a row of `listJudgments`. */
const JudgmentCard = ({ judgment, showYear, children }) => {
  const { id: judgmentId, caseId, date, fileKey, isOnPhone } = judgment;
  const navigation = useNavigation();
  const { sync } = useAccount();
  const { capabilities } = useUser();

  const openPdf = () => {
    const isOnlyOnPortal = !isOnPhone && !fileKey && !capabilities.courtSource;
    navigation.navigate(isOnlyOnPortal && sync.getStatus().isOnline ? 'PortalJudgment' : 'JudgmentPdf', { caseId, judgmentId });
  };

  return (
    <DatedCard
      leading={<DateBlock date={date} showYear={showYear} />}
      trailing={<AppIcon icon={isOnPhone ? ChevronRight : Download} color="textMuted" />}
      onPress={openPdf}>
      {children}
    </DatedCard>
  );
};

export default JudgmentCard;
