import Landmark from 'lucide-react-native/icons/landmark';
import { useWatch } from 'react-hook-form';
import ListRow from '../../components/ListRow';
import SuggestionList from '../../components/SuggestionList';
import { listCourtSuggestions } from '../../database/records';
import { useDatabaseQuery } from '../../state/useDatabaseQuery';

/** The known courts that match the typed one, until an establishment is entered. The diary groups by its exact spelling. */
const CourtSuggestions = ({ control, onSelect }) => {
  const [name, establishment] = useWatch({ control, name: ['court', 'establishment'] });
  const { data: suggestions = [] } = useDatabaseQuery(listCourtSuggestions, { name }, ['cases']);

  if (establishment || suggestions.length === 0) return null;
  return (
    <SuggestionList>
      {suggestions.map((suggestion) => (
        <ListRow
          key={`${suggestion.establishment} ${suggestion.court}`}
          icon={Landmark}
          title={suggestion.court}
          subtitle={suggestion.establishment}
          onPress={() => onSelect(suggestion)}
        />
      ))}
    </SuggestionList>
  );
};

export default CourtSuggestions;
