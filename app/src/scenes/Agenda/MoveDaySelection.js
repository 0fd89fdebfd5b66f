import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import styled from 'styled-components/native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import CardList from '../../components/CardList';
import LinkButton from '../../components/LinkButton';
import ScreenFooter from '../../components/ScreenFooter';
import { useOpenOverlay } from '../../state/overlays';
import { formatCount } from '../../utils/text';
import { groupByEstablishment } from './establishmentSections';
import MoveDayRow from './MoveDayRow';
import MoveDaySheet from './MoveDaySheet';

/** The `cases` of `date` as a checklist, all selected at first. `excludedCount` more are listed that day but cannot be moved. */
const MoveDaySelection = ({ date, cases, excludedCount }) => {
  const navigation = useNavigation();
  const openOverlay = useOpenOverlay();
  const allIds = cases.map(({ id }) => id);
  const [checkedIds, setCheckedIds] = useState(allIds);
  // A pull can take a checked case off this day.
  const selectedIds = allIds.filter((id) => checkedIds.includes(id));
  const isAllSelected = selectedIds.length === allIds.length;

  const toggleCase = (caseId) => setCheckedIds(selectedIds.includes(caseId) ? selectedIds.filter((id) => id !== caseId) : [...selectedIds, caseId]);
  const chooseDate = async () => {
    const isMoved = await openOverlay(MoveDaySheet, { date, caseIds: selectedIds });
    if (isMoved) navigation.goBack();
  };

  const renderRow = (courtCase) => (
    <MoveDayRow courtCase={courtCase} date={date} isChecked={selectedIds.includes(courtCase.id)} onToggle={() => toggleCase(courtCase.id)} />
  );
  const exclusionNotice = (
    <AppText variant="small" color="textMuted" align="center">
      {`Not shown: ${formatCount(excludedCount, 'case')} already heard or shared with you.`}
    </AppText>
  );

  return (
    <>
      <Toolbar>
        <AppText variant="smallBold" color="textMuted">{`${selectedIds.length} of ${allIds.length} selected`}</AppText>
        <LinkButton label={isAllSelected ? 'Clear all' : 'Select all'} onPress={() => setCheckedIds(isAllSelected ? [] : allIds)} />
      </Toolbar>
      <CardList items={groupByEstablishment(cases)} renderRow={renderRow} ListFooterComponent={excludedCount > 0 ? exclusionNotice : null} />
      <ScreenFooter gutter={12}>
        <Button fill label="Choose the new date" disabled={selectedIds.length === 0} onPress={chooseDate} />
      </ScreenFooter>
    </>
  );
};

const Toolbar = styled.View`
  flex-direction: row;
  align-items: center;
  justify-content: space-between;
  padding: 12px 18px 8px;
`;

export default MoveDaySelection;
