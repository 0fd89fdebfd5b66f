import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import AppIcon from '../../components/AppIcon';
import AppText from '../../components/AppText';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import TextField from '../../components/TextField';
import { joinParts } from '../../utils/text';

// Only a court has a number and a judge.
const formatDetail = ({ number, judge }) => joinParts([number && `Court ${number}`, judge]);

const compareOptions = (first, second) => Number(first.number) - Number(second.number) || first.name.localeCompare(second.name);

const filterOptions = (options, query) => {
  const words = query.toLowerCase().split(/\s+/);
  return options.filter((option) => words.every((word) => `${option.name} ${formatDetail(option)}`.toLowerCase().includes(word)));
};

const DirectoryOptions = ({ options, onSelect }) => {
  const [query, setQuery] = useState('');
  const matchingOptions = filterOptions(options, query).sort(compareOptions);

  if (options.length === 0) return <AppText color="textMuted">eCourts lists nothing here. Go back and change the choice above it.</AppText>;
  return (
    <>
      <TextField
        label="Search"
        placeholder="Type part of the name"
        value={query}
        trailing={<AppIcon icon={Search} color="textMuted" />}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        onChangeText={setQuery}
      />
      {matchingOptions.length === 0 && <AppText color="textMuted">Nothing matches “{query.trim()}”. Try fewer letters.</AppText>}
      <RowGroup>
        {matchingOptions.map((option, index) => (
          <ListRow key={index} title={option.name} subtitle={formatDetail(option)} trailing={null} onPress={() => onSelect(option)} />
        ))}
      </RowGroup>
    </>
  );
};

export default DirectoryOptions;
