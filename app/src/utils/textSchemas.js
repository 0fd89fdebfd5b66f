import { string } from 'yup';

/** Optional text on one line, within the server's limit. */
export const LINE_SCHEMA = string().trim().max(500, 'Use 500 characters or fewer.');

/** Optional notes or remarks, within the server's limit. */
export const LONG_TEXT_SCHEMA = string().trim().max(5000, 'Use 5,000 characters or fewer.');
