import { useWatch } from 'react-hook-form';
import Avatar from '../../components/Avatar';
import ListRow from '../../components/ListRow';
import SuggestionList from '../../components/SuggestionList';
import { listClientSuggestions } from '../../database/records';
import { useDatabaseQuery } from '../../state/useDatabaseQuery';
import { formatMobile } from '../../utils/mobile';

/** The clients of other cases who match the typed name, until a mobile number is entered. */
const ClientSuggestions = ({ control, caseId, onSelect }) => {
  const [name, mobile] = useWatch({ control, name: ['name', 'mobile'] });
  const { data: clients = [] } = useDatabaseQuery(listClientSuggestions, { name, caseId }, ['cases']);

  if (mobile || clients.length === 0) return null;
  return (
    <SuggestionList>
      {clients.map((client) => (
        <ListRow
          key={client.id}
          leading={<Avatar name={client.name} />}
          title={client.name}
          subtitle={formatMobile(client.mobile)}
          onPress={() => onSelect(client)}
        />
      ))}
    </SuggestionList>
  );
};

export default ClientSuggestions;
