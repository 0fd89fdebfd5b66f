import ChevronDown from 'lucide-react-native/icons/chevron-down';
import AppIcon from './AppIcon';
import AppText from './AppText';
import FieldFrame from './FieldFrame';
import Stack from './Stack';
import Touchable from './Touchable';

/** A field that shows `text`, or `placeholder`, and opens a picker with `onPress`. */
const SelectField = ({ label, text, placeholder, icon = ChevronDown, error, disabled, onPress }) => (
  <Touchable aria-label={`${label}: ${text || placeholder}`} disabled={disabled} onPress={() => onPress()}>
    <FieldFrame label={label} error={error}>
      <Stack fill>
        <AppText color={text ? 'text' : 'textMuted'} numberOfLines={2}>
          {text || placeholder}
        </AppText>
      </Stack>
      <AppIcon icon={icon} color="textMuted" />
    </FieldFrame>
  </Touchable>
);

export default SelectField;
