/** Returns the text of an HTML fragment that the app built, on one line and with its entities left as they are. */
export const getHtmlText = (source) =>
  source
    .replace(/<[^>]*>/g, ' ')
    .replace(/\s+/g, ' ')
    .trim();

const listElements = (source, tagPattern) => source.match(new RegExp(`<(${tagPattern})\\b.*?</\\1>`, 'gs'));

/** Returns the text of each cell of each table row in `source`. */
export const listTableRows = (source) => listElements(source, 'tr').map((row) => listElements(row, 'td|th').map(getHtmlText));
