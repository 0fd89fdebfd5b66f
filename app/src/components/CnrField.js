import CircleCheck from 'lucide-react-native/icons/circle-check';
import { isValidCnr, normalizeCnr } from '../utils/cnr';
import AppIcon from './AppIcon';
import TextField from './TextField';

const CNR_LENGTH = 16;
// A shorter value is still being typed, so it gets the hint and not an error.
const MIN_LENGTH_FOR_ERROR = 14;

const getFormatError = (cnr) => {
  if (/[^A-Z0-9]/.test(cnr)) return 'A CNR has only English letters and digits.';
  if (cnr.length >= MIN_LENGTH_FOR_ERROR && cnr.length !== CNR_LENGTH) return `A CNR has exactly ${CNR_LENGTH} characters.`;
  return undefined;
};

/** The input for a CNR. `onChange` receives the normalised text, which is valid once `isValidCnr` says so. */
const CnrField = ({ value, error, onChange }) => (
  <TextField
    label="CNR number"
    value={value}
    hint="Printed at the top of the order sheet."
    error={error ?? getFormatError(value)}
    counter={`${value.length} of ${CNR_LENGTH}`}
    trailing={isValidCnr(value) && !error && <AppIcon icon={CircleCheck} color="primary" />}
    isCode
    autoFocus
    autoCapitalize="characters"
    autoComplete="off"
    autoCorrect={false}
    returnKeyType="done"
    onChangeText={(text) => onChange(normalizeCnr(text))}
  />
);

export default CnrField;
