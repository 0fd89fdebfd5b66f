import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Button from '../../components/Button';
import CardList from '../../components/CardList';
import ScreenFooter from '../../components/ScreenFooter';
import { useUser } from '../../state/session';
import { formatCount } from '../../utils/text';
import ImportCounts from './ImportCounts';
import ImportSummary from './ImportSummary';
import RejectedRowCard, { buildRejectedItems } from './RejectedRowCard';

const describeResult = ({ createdCount, updatedCount }, hasCourtSource) => {
  const importedCount = createdCount + updatedCount;
  if (importedCount === 0) return { title: 'Nothing new to import', message: 'These cases are already in your diary.' };
  return {
    title: `${formatCount(importedCount, 'case')} imported`,
    message: hasCourtSource
      ? 'Peshi now checks them on eCourts and adds their history, nearest date first.'
      : 'Check a case on eCourts for its history. To update all dates at once, import a new export from the eCourts app.',
  };
};

const ImportResult = ({ result }) => {
  const navigation = useNavigation();
  const { title, message } = describeResult(result, useUser().capabilities.courtSource);
  return (
    <>
      <CardList
        items={buildRejectedItems(result.rejectedRows)}
        renderRow={({ rejectedRow }) => <RejectedRowCard rejectedRow={rejectedRow} />}
        topPadding={12}
        ListHeaderComponent={
          <>
            <ImportSummary icon={Check} title={title} message={message} />
            <ImportCounts counts={result} rejectedCount={result.rejectedRows.length} />
          </>
        }
      />
      <ScreenFooter gutter={12}>
        <Button fill label="See my cases" onPress={() => navigation.popTo('Home', { screen: 'Cases' })} />
      </ScreenFooter>
    </>
  );
};

export default ImportResult;
