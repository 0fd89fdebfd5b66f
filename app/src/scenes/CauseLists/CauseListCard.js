import { useNavigation } from '@react-navigation/native';
import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import DatedCard from '../../components/DatedCard';
import Stack from '../../components/Stack';

/** One numbered item of a cause list, with the children below its case number. With a `caseId` it opens that case. */
const CauseListCard = ({ itemNumber, caseNumber, badge, caseId, children, ...cardProps }) => {
  const navigation = useNavigation();
  return (
    <DatedCard
      leading={<AppText variant="heading">{itemNumber}</AppText>}
      onPress={caseId && (() => navigation.navigate('CaseDetail', { caseId }))}
      {...cardProps}>
      <Stack horizontal gap={8}>
        <Stack fill>
          <AppText variant="smallBold" color="primary">
            {caseNumber}
          </AppText>
        </Stack>
        {badge && <Badge {...badge} />}
      </Stack>
      {children}
    </DatedCard>
  );
};

export default CauseListCard;
