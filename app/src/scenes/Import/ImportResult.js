import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import styled from 'styled-components/native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import CardList from '../../components/CardList';
import PagePicture from '../../components/PagePicture';
import ScreenFooter from '../../components/ScreenFooter';
import { useUser } from '../../state/session';
import { formatCount } from '../../utils/text';
import ImportCounts from './ImportCounts';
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
        ListHeaderComponent={
          <>
            <Summary>
              <PagePicture icon={Check} />
              <AppText variant="heading" align="center" role="heading">
                {title}
              </AppText>
              <AppText color="textMuted" align="center">
                {message}
              </AppText>
            </Summary>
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

const Summary = styled.View`
  align-items: center;
  gap: 12px;
  padding: 24px 8px 20px;
`;

export default ImportResult;
