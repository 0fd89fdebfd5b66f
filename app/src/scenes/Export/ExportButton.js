import Share2 from 'lucide-react-native/icons/share-2';
import Button from '../../components/Button';
import { useSharePdf } from '../../components/useSharePdf';
import { buildCaseExportPdf, buildCaseExportSpreadsheet } from '../../services/documents/caseExport';
import { shareSpreadsheet } from '../../services/documents/shareDocument';
import { useAccount } from '../../state/session';
import { useAction } from '../../state/useAction';
import { formatCount } from '../../utils/text';

/** `caseCount` is undefined until the cases have been counted. */
const ExportButton = ({ filter, format, caseCount }) => {
  const account = useAccount();
  const exportPdf = useSharePdf((advocateName) => buildCaseExportPdf(account.database, filter, advocateName));
  const exportSpreadsheet = useAction(async () => shareSpreadsheet(account, await buildCaseExportSpreadsheet(account.database, filter)));

  if (!caseCount) return <Button label={caseCount === 0 ? 'Nothing to export' : 'Export'} fill disabled />;
  return (
    <Button
      label={`Export ${formatCount(caseCount, 'case')}`}
      icon={Share2}
      fill
      isBusy={exportPdf.isPending || exportSpreadsheet.isPending}
      onPress={format === 'pdf' ? exportPdf.mutate : exportSpreadsheet.mutate}
    />
  );
};

export default ExportButton;
