import Gavel from 'lucide-react-native/icons/gavel';
import CaseLoader from '../../components/CaseLoader';
import EmptyState from '../../components/EmptyState';
import FileFrame from '../../components/FileFrame';
import { formatCaseNumber } from '../../utils/caseText';
import JudgmentViewer from './JudgmentViewer';

const JudgmentPdfScreen = ({ route }) => {
  const renderJudgment = (courtCase) => {
    const judgment = courtCase.judgments.find(({ id }) => id === route.params.judgmentId);
    if (judgment) return <JudgmentViewer key={judgment.id} courtCase={courtCase} judgment={judgment} />;
    return (
      <FileFrame title={formatCaseNumber(courtCase)}>
        <EmptyState icon={Gavel} title="This order is no longer listed" message="Go back to see the current orders of the case." />
      </FileFrame>
    );
  };

  return <CaseLoader caseId={route.params.caseId}>{renderJudgment}</CaseLoader>;
};

export default JudgmentPdfScreen;
