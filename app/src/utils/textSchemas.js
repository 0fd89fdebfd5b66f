import { string } from 'yup';
import { countCharacters, formatCount } from './text';

// The server's limits.
const MAX_LINE_LENGTH = 500;
const MAX_TEXT_LENGTH = 5000;

const formatNumber = (number) => number.toLocaleString('en-IN');

const buildTextSchema = (maxLength, message = `Use ${formatNumber(maxLength)} characters or fewer.`) =>
  string().test('max-length', message, (text = '') => countCharacters(text) <= maxLength);

/** Optional text on one line. */
export const LINE_SCHEMA = buildTextSchema(MAX_LINE_LENGTH).trim();

/** Optional remarks, or notes on a client. */
export const LONG_TEXT_SCHEMA = buildTextSchema(MAX_TEXT_LENGTH).trim();

/** A hearing note. It is not trimmed, so that its message agrees with its counter. */
export const NOTE_TEXT_SCHEMA = buildTextSchema(
  MAX_TEXT_LENGTH,
  ({ value }) => `Remove ${formatCount(countCharacters(value) - MAX_TEXT_LENGTH, 'character')} to save.`
);

/** "120 of 5,000" */
export const formatNoteCounter = (text) => `${formatNumber(countCharacters(text))} of ${formatNumber(MAX_TEXT_LENGTH)}`;
