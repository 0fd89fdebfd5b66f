/** "1 case", "3 cases" */
export const formatCount = (count, singular, plural = `${singular}s`) => `${count} ${count === 1 ? singular : plural}`;

/** Joins the non-empty `parts`. */
export const joinParts = (parts, separator = ' · ') => parts.filter(Boolean).join(separator);
