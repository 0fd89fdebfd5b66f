import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Share2 from 'lucide-react-native/icons/share-2';
import Button from '../../components/Button';
import CardList from '../../components/CardList';
import EmptyState from '../../components/EmptyState';
import ErrorState from '../../components/ErrorState';
import FirstSyncNotice from '../../components/FirstSyncNotice';
import ScreenFooter from '../../components/ScreenFooter';
import SkeletonRows from '../../components/SkeletonRows';
import { useSharePdf } from '../../components/useSharePdf';
import { buildPersonalCauseListPdf, buildPersonalCauseListText, getPersonalCauseList } from '../../services/documents/personalCauseList';
import { useDevice } from '../../state/device';
import { useAction } from '../../state/useAction';
import { useDatabaseQuery } from '../../state/useDatabaseQuery';
import { formatDate } from '../../utils/dates';
import { formatCount } from '../../utils/text';
import PersonalCauseListRow from './PersonalCauseListRow';

const renderRow = (entry) => <PersonalCauseListRow entry={entry} />;

const PersonalCauseList = ({ date }) => {
  const { shareSheet } = useDevice();
  const { data: causeList, error, refetch } = useDatabaseQuery(getPersonalCauseList, { date }, ['cases']);
  const sharePdf = useSharePdf((advocateName) => buildPersonalCauseListPdf(causeList, advocateName));
  const shareText = useAction(() => shareSheet.shareText(buildPersonalCauseListText(causeList)));

  if (error) return <ErrorState title="Your cases couldn’t be read" error={error} onRetry={refetch} />;
  if (!causeList) return <SkeletonRows />;
  if (causeList.entries.length === 0) {
    const message = `None of your cases is listed on ${formatDate(causeList.date)}. Choose another day above.`;
    return (
      <EmptyState icon={CalendarCheck} title="No cases listed" message={message}>
        <FirstSyncNotice />
      </EmptyState>
    );
  }

  const items = [{ heading: `${formatCount(causeList.entries.length, 'case')} listed` }, ...causeList.entries];
  return (
    <>
      <CardList items={items} renderRow={renderRow} scrollResetKey={causeList.date} ListHeaderComponent={FirstSyncNotice} />
      <ScreenFooter gutter={12}>
        <Button label="Share as text" icon={MessageSquareText} variant="soft" fill onPress={shareText.mutate} />
        <Button label="Share PDF" icon={Share2} fill isBusy={sharePdf.isPending} onPress={sharePdf.mutate} />
      </ScreenFooter>
    </>
  );
};

export default PersonalCauseList;
