import styled from 'styled-components/native';
import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import CourtLine from '../../components/CourtLine';
import PartiesLine from '../../components/PartiesLine';
import Stack from '../../components/Stack';
import { useToday } from '../../state/useToday';
import { getCaseBadge } from '../../utils/caseBadge';
import { formatCaseNumber, hasNamedParty } from '../../utils/caseText';
import { formatStage } from '../../utils/courtText';
import { formatNearDate } from '../../utils/dates';
import { isNextDate } from '../../utils/effectiveNextHearing';
import { getStageOnDay } from './listing';

const getBadge = (courtCase, date, today) => {
  const badge = getCaseBadge(courtCase, today);
  // On the day of an earlier hearing, only a disposal or a warning is still of interest.
  return isNextDate(courtCase, date) || courtCase.status === 'disposed' || badge?.tone === 'accent' ? badge : null;
};

const describeConflict = (courtCase, date, today) => {
  const otherDate = date === courtCase.effectiveNextHearing ? courtCase.conflictingNextHearing : courtCase.effectiveNextHearing;
  return `${otherDate === courtCase.nextHearing ? 'eCourts shows' : 'Also entered for'} ${formatNearDate(otherDate, today)}`;
};

const formatOwnership = ({ role, ownerName, officeFileNumber }) => {
  if (role === 'advocate') return `Shared by ${ownerName}`;
  return officeFileNumber && `File ${officeFileNumber}`;
};

/** The text of a case's row on the diary day `date`. */
const ListedCaseSummary = ({ courtCase, date }) => {
  const today = useToday();
  const stage = getStageOnDay(courtCase, date);
  const badge = getBadge(courtCase, date, today);

  return (
    <Stack>
      <Stack horizontal gap={8}>
        <Reference variant="small" color="textMuted" numberOfLines={1}>
          <AppText variant="smallBold" color="primary">
            {formatCaseNumber(courtCase)}
          </AppText>
          {stage && ` · ${formatStage(stage)}`}
        </Reference>
        {badge && (
          <BadgeFrame>
            <Badge {...badge} />
          </BadgeFrame>
        )}
      </Stack>
      <PartiesLine courtCase={courtCase} />
      <CourtLine court={courtCase.court || courtCase.establishment} detail={formatOwnership(courtCase)} />
      {hasNamedParty(courtCase) && Boolean(courtCase.label) && (
        <AppText variant="small" color="textMuted" numberOfLines={1}>
          {courtCase.label}
        </AppText>
      )}
      {courtCase.nextDateSource === 'conflict' && isNextDate(courtCase, date) && (
        <AppText variant="smallBold" color="accent">
          {describeConflict(courtCase, date, today)}
        </AppText>
      )}
    </Stack>
  );
};

const Reference = styled(AppText)`
  flex: 1;
`;

// A long badge is shortened before the case number is.
const BadgeFrame = styled.View`
  max-width: 48%;
`;

export default ListedCaseSummary;
