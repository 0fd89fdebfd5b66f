import { toTitleCase } from '../../utils/courtText';
import { formatCount } from '../../utils/text';

const NO_ESTABLISHMENT_HEADING = 'Other courts';

/** Returns `cases` as CardList items, with a heading before each establishment. */
export const groupByEstablishment = (cases) => {
  const casesByHeading = new Map();
  for (const courtCase of cases) {
    const heading = toTitleCase(courtCase.establishment) || NO_ESTABLISHMENT_HEADING;
    casesByHeading.set(heading, [...(casesByHeading.get(heading) ?? []), courtCase]);
  }
  return [...casesByHeading].flatMap(([heading, group]) => [{ heading, detail: formatCount(group.length, 'case') }, ...group]);
};
