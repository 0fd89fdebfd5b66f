import { string } from 'yup';
import { formatCount } from '../../utils/text';

const MAX_NOTE_LENGTH = 5000;

// The server counts code points, whereas `length` counts UTF-16 code units.
const countCharacters = (text) => Array.from(text).length;

const formatNumber = (number) => number.toLocaleString('en-IN');

/** "120 of 5,000" */
export const formatNoteCounter = (text) => `${formatNumber(countCharacters(text))} of ${formatNumber(MAX_NOTE_LENGTH)}`;

export const NOTE_TEXT_SCHEMA = string().test(
  'max-length',
  ({ value }) => `Remove ${formatCount(countCharacters(value) - MAX_NOTE_LENGTH, 'character')} to save.`,
  (text) => countCharacters(text) <= MAX_NOTE_LENGTH
);
