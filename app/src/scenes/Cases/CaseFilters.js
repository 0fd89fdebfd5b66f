import ChipGroup from '../../components/ChipGroup';

const FILTER_LABELS = { pending: 'Pending', awaited: 'Date awaited', disposed: 'Disposed' };

const CaseFilters = ({ filter, counts, onChange }) => {
  const options = Object.entries(FILTER_LABELS).map(([value, label]) => ({ value, label: `${label} ${counts[value]}` }));
  return <ChipGroup label="Filter" options={options} value={filter} gutter={12} onChange={onChange} />;
};

export default CaseFilters;
