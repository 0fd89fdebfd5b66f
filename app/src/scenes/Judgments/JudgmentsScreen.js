import { useState } from 'react';
import styled from 'styled-components/native';
import Screen from '../../components/Screen';
import SegmentedControl from '../../components/SegmentedControl';
import SyncBanner from '../../components/SyncBanner';
import TabHeader from '../../components/TabHeader';
import FilteredJudgmentList from './FilteredJudgmentList';

const KIND_OPTIONS = [
  { value: 'all', label: 'All' },
  { value: 'interim', label: 'Interim' },
  { value: 'final', label: 'Final' },
];

const JudgmentsScreen = () => {
  const [filter, setFilter] = useState('all');

  const header = (
    <TabHeader title="Judgments">
      <SegmentedControl label="Kind of judgment" options={KIND_OPTIONS} value={filter} onChange={setFilter} surface="header" />
    </TabHeader>
  );

  return (
    <Screen header={header}>
      <SyncNotice />
      <FilteredJudgmentList filter={filter} />
    </Screen>
  );
};

const SyncNotice = styled(SyncBanner)`
  margin: 12px 12px 0;
`;

export default JudgmentsScreen;
