import Download from 'lucide-react-native/icons/download';
import { useState } from 'react';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import CardList from '../../components/CardList';
import ListRow from '../../components/ListRow';
import ScreenFooter from '../../components/ScreenFooter';
import Stack from '../../components/Stack';
import ToggleSwitch from '../../components/ToggleSwitch';
import { getPreviewCounts, importStagedFile } from '../../services/imports';
import { useAccount } from '../../state/session';
import { formatCount } from '../../utils/text';
import DateConflictCard from './DateConflictCard';
import ImportCounts from './ImportCounts';
import ImportSummary from './ImportSummary';
import RejectedRowCard, { buildRejectedItems } from './RejectedRowCard';
import UploadFooter from './UploadFooter';
import { useUpload } from './useUpload';

const buildConflictItems = (dateConflicts) => {
  if (dateConflicts.length === 0) return [];
  const items = dateConflicts.map((conflict) => ({ id: conflict.caseId, conflict }));
  return [{ heading: 'Different dates', detail: formatCount(dateConflicts.length, 'case') }, { id: 'switch' }, ...items];
};

const ImportPreview = ({ preview, onBack, onImported }) => {
  const account = useAccount();
  const [useFileDates, setUseFileDates] = useState(false);
  const upload = useUpload(async (options) => onImported(await importStagedFile(account, options)));
  const counts = getPreviewCounts(preview, { useFileDates });
  const changedCount = counts.createdCount + counts.updatedCount;
  const items = [...buildConflictItems(preview.dateConflicts), ...buildRejectedItems(preview.rejectedRows)];
  const message = changedCount > 0 ? 'Nothing changes until you import.' : 'There is nothing to add or update.';

  const renderRow = ({ conflict, rejectedRow }) => {
    if (conflict) return <DateConflictCard conflict={conflict} useFileDates={useFileDates} />;
    if (rejectedRow) return <RejectedRowCard rejectedRow={rejectedRow} />;
    return (
      <ListRow
        title="Use the file’s dates"
        subtitle="Peshi can’t tell which is newer. Switch this on if you refreshed the eCourts app just before exporting."
        trailing={<ToggleSwitch label="Use the file’s dates" value={useFileDates} disabled={upload.isPending} onChange={setUseFileDates} />}
      />
    );
  };

  return (
    <>
      <CardList
        items={items}
        renderRow={renderRow}
        topPadding={12}
        ListHeaderComponent={
          <Stack gap={8}>
            {items.length === 0 && <ImportSummary icon={Download} title="Ready to import" message={message} />}
            <ImportCounts counts={counts} rejectedCount={preview.rejectedRows.length} />
            {items.length > 0 && (
              <AppText variant="small" color="textMuted" align="center">
                {message}
              </AppText>
            )}
          </Stack>
        }
      />
      {changedCount > 0 ? (
        <UploadFooter
          upload={upload}
          gutter={12}
          label={`Import ${formatCount(changedCount, 'case')}`}
          onPress={() => upload.mutate({ useFileDates })}
        />
      ) : (
        <ScreenFooter gutter={12}>
          <Button fill label="Go back" variant="soft" onPress={onBack} />
        </ScreenFooter>
      )}
    </>
  );
};

export default ImportPreview;
