/** "1 case", "3 cases" */
export const formatCount = (count, singular, plural = `${singular}s`) => `${count} ${count === 1 ? singular : plural}`;

/** Joins the non-empty `parts`. */
export const joinParts = (parts, separator = ' · ') => parts.filter(Boolean).join(separator);

/** Counts code points, as the server does, whereas `length` counts UTF-16 code units. */
export const countCharacters = (text) => Array.from(text).length;
