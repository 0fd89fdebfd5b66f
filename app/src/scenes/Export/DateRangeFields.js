import styled from 'styled-components/native';
import ChipGroup from '../../components/ChipGroup';
import DateField from '../../components/DateField';
import SegmentedControl from '../../components/SegmentedControl';
import Stack from '../../components/Stack';
import { useToday } from '../../state/useToday';
import { getDefaultRange, listRangePresets } from './rangePresets';

const DATE_FIELD_OPTIONS = [
  { value: 'nextHearing', label: 'Next hearing' },
  { value: 'filingDate', label: 'Filing date' },
];

/** Edits `range`, which is `{ dateField, from, to }`. */
const DateRangeFields = ({ range, error, onChange }) => {
  const today = useToday();
  const presets = listRangePresets(range.dateField, today);
  const labels = Object.keys(presets);

  return (
    <Stack gap={12}>
      <SegmentedControl
        label="Date to filter by"
        options={DATE_FIELD_OPTIONS}
        value={range.dateField}
        onChange={(dateField) => onChange(getDefaultRange(dateField, today))}
      />
      <ChipGroup
        label="Period"
        options={labels.map((label) => ({ value: label, label }))}
        value={labels.find((label) => presets[label].from === range.from && presets[label].to === range.to)}
        onChange={(label) => onChange({ ...range, ...presets[label] })}
      />
      <Columns>
        <Stack fill>
          <DateField label="From" placeholder="Any date" value={range.from} onChange={(from) => onChange({ ...range, from })} />
        </Stack>
        <Stack fill>
          <DateField label="To" placeholder="Any date" value={range.to} error={error} onChange={(to) => onChange({ ...range, to })} />
        </Stack>
      </Columns>
    </Stack>
  );
};

const Columns = styled.View`
  flex-direction: row;
  gap: 10px;
`;

export default DateRangeFields;
