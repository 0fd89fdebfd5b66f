import { memo } from 'react';
import AppText from '../../components/AppText';
import { formatDate } from '../../utils/dates';
import AgendaRow from './AgendaRow';

/** A case in the Date awaited list: its row on the day that passed without a next date. */
const AwaitedCaseRow = ({ courtCase }) => {
  const lastDate = courtCase.effectiveNextHearing ?? courtCase.lastHearingDate;
  return (
    <AgendaRow courtCase={courtCase} date={courtCase.effectiveNextHearing}>
      <AppText variant="smallBold" color="warning">
        {lastDate ? `Last listed ${formatDate(lastDate)}` : 'No date yet'}
      </AppText>
    </AgendaRow>
  );
};

export default memo(AwaitedCaseRow);
