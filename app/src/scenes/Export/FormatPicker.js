import FileText from 'lucide-react-native/icons/file-text';
import Table from 'lucide-react-native/icons/table';
import styled from 'styled-components/native';
import AppIcon from '../../components/AppIcon';
import AppText from '../../components/AppText';
import Stack from '../../components/Stack';
import Touchable from '../../components/Touchable';

const FORMATS = [
  { value: 'pdf', label: 'PDF', description: 'To print or send', icon: FileText },
  { value: 'spreadsheet', label: 'Spreadsheet', description: 'Opens in Excel', icon: Table },
];

const FormatPicker = ({ format, onChange }) => (
  <Stack gap={6}>
    <AppText variant="smallBold">Format</AppText>
    <Stack horizontal gap={8} role="radiogroup" aria-label="Format">
      {FORMATS.map(({ value, label, description, icon }) => {
        const isSelected = value === format;
        return (
          <Tile key={value} role="radio" aria-label={label} aria-checked={isSelected} onPress={() => onChange(value)} $isSelected={isSelected}>
            <AppIcon icon={icon} color={isSelected ? 'primary' : 'text'} size={24} />
            <AppText variant="bodyBold" color={isSelected ? 'primary' : 'text'}>
              {label}
            </AppText>
            <AppText variant="small" color={isSelected ? 'primary' : 'textMuted'}>
              {description}
            </AppText>
          </Tile>
        );
      })}
    </Stack>
  </Stack>
);

const Tile = styled(Touchable)`
  flex: 1;
  align-self: stretch;
  gap: 2px;
  padding: 10px 12px;
  border-radius: 16px;
  border-width: 2px;
  border-color: ${({ theme, $isSelected }) => ($isSelected ? theme.colors.primary : theme.colors.card)};
  background-color: ${({ theme, $isSelected }) => ($isSelected ? theme.colors.primarySoft : theme.colors.card)};
`;

export default FormatPicker;
