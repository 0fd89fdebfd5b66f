import { FlashList } from '@shopify/flash-list';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import EmptyState from '../../components/EmptyState';
import { useBottomInset } from '../../components/useBottomInset';
import { listNoteDrafts } from '../../database/noteDrafts';
import { useDatabaseQuery } from '../../state/useDatabaseQuery';
import { useToday } from '../../state/useToday';
import HearingEntry from './HearingEntry';
import MissingHistoryButton from './MissingHistoryButton';
import { buildTimeline } from './timeline';
import TodayNoteButton from './TodayNoteButton';

const SCROLLED_OFFSET = 40;
// The list grows by about this much when the header collapses. A shorter history would then fit, and could not scroll back to expand it.
const COLLAPSIBLE_HEIGHT = 400;

const HearingsTab = ({ courtCase, onScrolledChange }) => {
  const bottomInset = useBottomInset();
  const today = useToday();
  const { data: drafts = [] } = useDatabaseQuery(listNoteDrafts, { caseId: courtCase.id }, ['note_drafts']);
  const entries = buildTimeline(courtCase, { drafts, today });
  const todayNoteButton = courtCase.role === 'owner' ? <TodayNoteButton courtCase={courtCase} entries={entries} /> : null;

  const reportScroll = ({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) => {
    const hiddenHeight = contentSize.height - layoutMeasurement.height;
    if (contentOffset.y <= 0) onScrolledChange(false);
    else if (contentOffset.y > SCROLLED_OFFSET && hiddenHeight > COLLAPSIBLE_HEIGHT) onScrolledChange(true);
  };

  if (entries.length === 0) {
    return (
      <EmptyState icon={CalendarDays} title="No hearings yet" message="Each hearing appears here with its business once the court records it.">
        {todayNoteButton}
      </EmptyState>
    );
  }

  const contentStyle = { paddingHorizontal: 18, paddingTop: 16, paddingBottom: bottomInset };
  return (
    <FlashList
      data={entries}
      keyExtractor={(entry) => entry.date}
      renderItem={({ item }) => <HearingEntry courtCase={courtCase} entry={item} />}
      ListHeaderComponent={
        <>
          <MissingHistoryButton courtCase={courtCase} />
          {todayNoteButton}
        </>
      }
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={contentStyle}
      onScroll={reportScroll}
    />
  );
};

export default HearingsTab;
