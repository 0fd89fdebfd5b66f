import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import FileFrame from '../../components/FileFrame';
import PdfReader from '../../components/PdfReader';
import { discardJudgmentPdf, loadJudgmentPdf } from '../../services/judgments';
import { useAccount } from '../../state/session';
import { useAction } from '../../state/useAction';
import { useLocalFile } from '../../state/useLocalFile';
import { formatCaseNumber } from '../../utils/caseText';
import { formatShortDate } from '../../utils/dates';
import { PDF_MIME } from '../../utils/fileTypes';
import { joinParts } from '../../utils/text';
import JudgmentDownloadState from './JudgmentDownloadState';
import { JUDGMENT_KINDS } from './judgmentKinds';

const JudgmentViewer = ({ courtCase, judgment }) => {
  const account = useAccount();
  const ids = { caseId: courtCase.id, judgmentId: judgment.id };
  const file = useLocalFile(judgment.id, (transferOptions) => loadJudgmentPdf(account, ids, transferOptions));
  const replacement = useAction(async () => {
    await discardJudgmentPdf(account, { courtCase, judgment });
    file.reload();
  });

  const fallback = (
    <EmptyState icon={TriangleAlert} tone="accent" title="This PDF can’t be shown" message="The copy that came from the court seems to be damaged.">
      <Button label="Get it again" variant="soft" isBusy={replacement.isPending} onPress={replacement.mutate} />
    </EmptyState>
  );

  const subtitle = joinParts([JUDGMENT_KINDS[judgment.kind].name, formatShortDate(judgment.date)]);
  return (
    <FileFrame title={formatCaseNumber(courtCase)} subtitle={subtitle} path={file.path} mime={PDF_MIME}>
      {file.path ? <PdfReader path={file.path} fallback={fallback} /> : <JudgmentDownloadState file={file} {...ids} />}
    </FileFrame>
  );
};

export default JudgmentViewer;
