import { addDays } from '../../utils/dates';
import { getUpcomingDate } from '../../utils/effectiveNextHearing';
import { formatCount } from '../../utils/text';

const SECTION_HEADINGS = {
  unfetched: 'Pending fetch',
  today: 'Today',
  tomorrow: 'Tomorrow',
  later: 'Later',
  awaited: 'Date awaited',
  disposed: 'Disposed',
};

const getSectionName = (courtCase, today) => {
  if (courtCase.status === 'disposed') return 'disposed';
  if (!courtCase.isFetched) return 'unfetched';
  const upcomingDate = getUpcomingDate(courtCase, today);
  if (!upcomingDate) return 'awaited';
  if (upcomingDate === today) return 'today';
  return upcomingDate === addDays(today, 1) ? 'tomorrow' : 'later';
};

/** Returns the sorted `cases` with a heading before each section. `counts` has each section's total, since `cases` can be a first page. */
export const insertSectionHeadings = (cases, counts, today) => {
  const sectionNames = cases.map((courtCase) => getSectionName(courtCase, today));
  return cases.flatMap((courtCase, index) => {
    const sectionName = sectionNames[index];
    if (sectionName === sectionNames[index - 1]) return [courtCase];
    return [{ heading: SECTION_HEADINGS[sectionName], detail: formatCount(counts[sectionName], 'case') }, courtCase];
  });
};
