import SegmentedControl from '../../components/SegmentedControl';

const KIND_OPTIONS = [
  { value: 'civil', label: 'Civil' },
  { value: 'criminal', label: 'Criminal' },
];

const KindControl = (props) => <SegmentedControl label="Civil or criminal" options={KIND_OPTIONS} {...props} />;

export default KindControl;
