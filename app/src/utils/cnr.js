const CNR_PATTERN = /^[A-Z0-9]{16}$/;
// White space, hyphens and dashes, and the zero-width and direction marks that chat apps add to copied text.
const SEPARATOR_PATTERN = /[\s\-\u00ad\u200b-\u2015\u202a-\u202e\u2060-\u2069\u2212]/g;
// Inside other text a CNR is recognised by its closing year, so that a word of 16 letters is not taken for one.
const EMBEDDED_CNR_PATTERN = /\b[A-Z]{2}[A-Z0-9]{2}-?[A-Z0-9]{2}-?[A-Z0-9]{6}-?\d{4}\b|\b[A-Z]{2}[A-Z0-9]{2} ?[A-Z0-9]{2} \d{6} \d{4}\b/;

export const isValidCnr = (cnr) => CNR_PATTERN.test(cnr);

/** Returns the CNR that `text` is or contains. Other text is returned in upper case without separators, never truncated. */
export const normalizeCnr = (text) => {
  const upperCaseText = text.toUpperCase();
  const [candidate] = EMBEDDED_CNR_PATTERN.exec(upperCaseText) ?? [upperCaseText];
  return candidate.replace(SEPARATOR_PATTERN, '');
};
