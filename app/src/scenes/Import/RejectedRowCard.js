import CircleAlert from 'lucide-react-native/icons/circle-alert';
import AppIcon from '../../components/AppIcon';
import ListRow from '../../components/ListRow';
import { buildListSection } from '../../utils/listSections';
import { joinParts } from '../../utils/text';

/** Returns the CardList items of the section of rejected rows. */
export const buildRejectedItems = (rejectedRows) => {
  const items = rejectedRows.map((rejectedRow, index) => ({ id: `rejected-${index}`, rejectedRow }));
  return buildListSection('Rejected', items, 'row');
};

const RejectedRowCard = ({ rejectedRow: { sheet, row, value, reason } }) => (
  <ListRow leading={<AppIcon icon={CircleAlert} color="accent" />} title={joinParts([sheet, `Row ${row}`, value])} subtitle={reason} />
);

export default RejectedRowCard;
