import { useWatch } from 'react-hook-form';
import AppText from '../../components/AppText';
import Avatar from '../../components/Avatar';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import Stack from '../../components/Stack';
import { listClientSuggestions } from '../../database/records';
import { useDatabaseQuery } from '../../state/useDatabaseQuery';
import { formatMobile } from '../../utils/mobile';

/** The clients of other cases who match the typed name, until a mobile number is entered. */
const ClientSuggestions = ({ control, caseId, onSelect }) => {
  const [name, mobile] = useWatch({ control, name: ['name', 'mobile'] });
  const { data: clients = [] } = useDatabaseQuery(listClientSuggestions, { name, caseId }, ['cases']);

  if (mobile || clients.length === 0) return null;
  return (
    <Stack gap={6}>
      <AppText variant="overline" color="textMuted">
        From your other cases
      </AppText>
      <RowGroup>
        {clients.map((client) => (
          <ListRow
            key={client.id}
            leading={<Avatar name={client.name} />}
            title={client.name}
            subtitle={formatMobile(client.mobile)}
            onPress={() => onSelect(client)}
          />
        ))}
      </RowGroup>
    </Stack>
  );
};

export default ClientSuggestions;
