import { yupResolver } from '@hookform/resolvers/yup';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import SearchX from 'lucide-react-native/icons/search-x';
import { useController, useForm, useWatch } from 'react-hook-form';
import { object } from 'yup';
import Banner from '../../components/Banner';
import ErrorBanner from '../../components/ErrorBanner';
import FirstSyncNotice from '../../components/FirstSyncNotice';
import FormTextField from '../../components/FormTextField';
import Screen from '../../components/Screen';
import ScreenFooter from '../../components/ScreenFooter';
import ScrollBody from '../../components/ScrollBody';
import StackHeader from '../../components/StackHeader';
import { countExportCases } from '../../database/caseExport';
import { useDatabaseQuery } from '../../state/useDatabaseQuery';
import { getToday } from '../../utils/dates';
import { formatCount } from '../../utils/text';
import DateRangeFields from './DateRangeFields';
import ExportButton from './ExportButton';
import FormatPicker from './FormatPicker';
import { getDefaultRange } from './rangePresets';

const EXPORT_SCHEMA = object({
  range: object().test('ordered', 'Choose a date on or after From.', ({ from, to }) => !from || !to || from <= to),
});

const ExportScreen = () => {
  const defaultValues = { range: getDefaultRange('nextHearing', getToday()), query: '', format: 'pdf' };
  const { control } = useForm({ defaultValues, mode: 'onChange', resolver: yupResolver(EXPORT_SCHEMA) });
  const { field: rangeField, fieldState: rangeState } = useController({ control, name: 'range' });
  const { field: formatField } = useController({ control, name: 'format' });
  const filter = { ...rangeField.value, query: useWatch({ control, name: 'query' }).trim() };
  const { data: counts, error, refetch } = useDatabaseQuery(countExportCases, filter, ['cases']);
  const isFilingDateRequired = filter.dateField === 'filingDate' && Boolean(filter.from || filter.to);

  return (
    <Screen header={<StackHeader title="Export cases" />}>
      <ScrollBody>
        <FirstSyncNotice />
        <ErrorBanner error={error} onRetry={refetch} />
        <DateRangeFields range={rangeField.value} error={rangeState.error?.message} onChange={rangeField.onChange} />
        {isFilingDateRequired && counts?.missingFilingDateCount > 0 && (
          <Banner
            icon={CalendarOff}
            title={`${formatCount(counts.missingFilingDateCount, 'case has', 'cases have')} no filing date.`}
            message="Choose All to include such cases."
          />
        )}
        <FormTextField
          control={control}
          name="query"
          label="Containing"
          placeholder="Party, court, case type…"
          hint={filter.query && 'Looks in all fields, and includes similar spellings.'}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="done"
        />
        {counts?.caseCount === 0 && <Banner icon={SearchX} message="No case matches. Choose other dates or change the text." />}
        <FormatPicker format={formatField.value} onChange={formatField.onChange} />
      </ScrollBody>
      <ScreenFooter>
        <ExportButton filter={filter} format={formatField.value} caseCount={counts?.caseCount} />
      </ScreenFooter>
    </Screen>
  );
};

export default ExportScreen;
