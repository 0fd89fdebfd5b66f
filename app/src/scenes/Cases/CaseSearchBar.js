import ChevronDown from 'lucide-react-native/icons/chevron-down';
import SearchIcon from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import styled, { useTheme } from 'styled-components/native';
import AppIcon from '../../components/AppIcon';
import AppText from '../../components/AppText';
import IconButton from '../../components/IconButton';
import MenuSheet from '../../components/MenuSheet';
import Touchable from '../../components/Touchable';
import { useOpenOverlay } from '../../state/overlays';

const FIELD_LABELS = {
  all: 'All fields',
  petitioner: 'Petitioner',
  respondent: 'Respondent',
  caseNumber: 'Case number',
  caseType: 'Case type',
  court: 'Court',
  fir: 'FIR',
  advocate: 'Advocate',
};

const CaseSearchBar = ({ query, field, onChangeQuery, onChangeField }) => {
  const theme = useTheme();
  const openOverlay = useOpenOverlay();

  const openFieldPicker = () =>
    openOverlay(MenuSheet, {
      title: 'Search in',
      items: Object.entries(FIELD_LABELS).map(([value, label]) => ({
        label,
        description: value === 'all' ? 'Also CNR, label, file number, remarks and clients' : undefined,
        isSelected: value === field,
        onPress: () => onChangeField(value),
      })),
    });

  return (
    <Bar>
      <AppIcon icon={SearchIcon} color="textMuted" />
      <QueryInput
        aria-label="Search cases"
        placeholder="Search cases"
        placeholderTextColor={theme.colors.textMuted}
        cursorColor={theme.colors.primary}
        value={query}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        onChangeText={onChangeQuery}
      />
      {query !== '' && <IconButton icon={X} label="Clear search" color="textMuted" onPress={() => onChangeQuery('')} />}
      <FieldTarget aria-label={`Search in: ${FIELD_LABELS[field]}`} onPress={openFieldPicker}>
        <FieldPill>
          <AppText variant="smallBold" color="primary" maxFontSizeMultiplier={1.2}>
            {FIELD_LABELS[field]}
          </AppText>
          <AppIcon icon={ChevronDown} color="primary" size={16} />
        </FieldPill>
      </FieldTarget>
    </Bar>
  );
};

const Bar = styled.View`
  flex-direction: row;
  align-items: center;
  padding-left: 16px;
  border-radius: 28px;
  background-color: ${({ theme }) => theme.colors.background};
`;

const QueryInput = styled.TextInput`
  flex: 1;
  min-width: 0;
  min-height: 46px;
  padding: 0 0 0 8px;
  color: ${({ theme }) => theme.colors.text};
  font-family: ${({ theme }) => theme.fonts.medium};
  font-size: 15px;
`;

const FieldTarget = styled(Touchable)`
  padding: 6px 6px 6px 0;
`;

const FieldPill = styled.View`
  flex-direction: row;
  align-items: center;
  gap: 4px;
  padding: 8px 12px;
  border-radius: 20px;
  background-color: ${({ theme }) => theme.colors.primarySoft};
`;

export default CaseSearchBar;
