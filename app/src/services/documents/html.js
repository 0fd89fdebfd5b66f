const ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };

// Not exported, so that only the literal parts of an `html` template can become markup.
class Markup {
  constructor(source) {
    this.source = source;
  }
}

const serializeValue = (value) => {
  if (value instanceof Markup) return value.source;
  if (Array.isArray(value)) return value.map(serializeValue).join('');
  if (value === null || value === undefined || value === false) return '';
  return String(value).replace(/[&<>"']/g, (character) => ENTITIES[character]);
};

/**
 * The template tag that builds all HTML; the result's `source` is the string. Every value is escaped unless it is itself a result of `html`.
 * As in JSX, an array is concatenated, and null, undefined and false give nothing.
 */
export const html = (literals, ...values) =>
  new Markup(literals.reduce((source, literal, index) => source + serializeValue(values[index - 1]) + literal));
