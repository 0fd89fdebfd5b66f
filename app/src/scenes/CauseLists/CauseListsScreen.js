import { useState } from 'react';
import Screen from '../../components/Screen';
import SegmentedControl from '../../components/SegmentedControl';
import TabHeader from '../../components/TabHeader';
import { useUser } from '../../state/session';
import { useToday } from '../../state/useToday';
import DayStepper from './DayStepper';
import PersonalCauseList from './PersonalCauseList';
import PortalCauseListOffer from './PortalCauseListOffer';
import RecentCourts from './RecentCourts';

const LIST_OPTIONS = [
  { value: 'personal', label: 'Personal' },
  { value: 'court', label: 'Court' },
];

const CauseListsScreen = () => {
  const { capabilities } = useUser();
  const today = useToday();
  const [listType, setListType] = useState('personal');
  // The tab stays mounted overnight, so a choice holds only for the day on which it was made.
  const [choice, setChoice] = useState(null);
  const date = choice?.madeOn === today ? choice.date : today;

  const header = (
    <TabHeader title="Cause lists">
      <SegmentedControl label="Which cause list" surface="header" options={LIST_OPTIONS} value={listType} onChange={setListType} />
    </TabHeader>
  );

  const renderContent = () => {
    if (listType === 'court' && !capabilities.courtSource) return <PortalCauseListOffer />;
    return (
      <>
        <DayStepper date={date} onChange={(chosenDate) => setChoice({ date: chosenDate, madeOn: today })} />
        {listType === 'personal' ? <PersonalCauseList date={date} /> : <RecentCourts date={date} />}
      </>
    );
  };

  return <Screen header={header}>{renderContent()}</Screen>;
};

export default CauseListsScreen;
