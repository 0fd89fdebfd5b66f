import FileText from 'lucide-react-native/icons/file-text';
import IconButton from '../../components/IconButton';
import { useSharePdf } from '../../components/useSharePdf';
import { buildCaseReportPdf } from '../../services/documents/caseReportPdf';

const CaseReportButton = ({ courtCase }) => {
  const shareReport = useSharePdf((advocateName) => buildCaseReportPdf(courtCase, advocateName));
  return <IconButton icon={FileText} label="Report PDF" isBusy={shareReport.isPending} onPress={shareReport.mutate} />;
};

export default CaseReportButton;
