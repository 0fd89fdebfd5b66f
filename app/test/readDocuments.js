// A CommonJS module, so that the Playwright tests can use the app's packages through it.
const xlsx = require('xlsx');

/** Returns the text of each page, with every run of whitespace as one space. */
const readPdfPages = async (bytes) => {
  const { getDocument } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const pdf = await getDocument({ data: new Uint8Array(bytes) }).promise;
  const pageTexts = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
    const { items } = await (await pdf.getPage(pageNumber)).getTextContent();
    const text = items.map(({ str, hasEOL }) => (hasEOL ? `${str} ` : str)).join('');
    pageTexts.push(text.replace(/\s+/g, ' '));
  }
  await pdf.destroy();
  return pageTexts;
};

/** Returns the rows of the first sheet, each as its xlsx cell objects by column title, and the column widths in characters. */
const readSpreadsheet = (bytes) => {
  const workbook = xlsx.read(bytes, { type: 'buffer', dense: true, cellNF: true, cellStyles: true });
  const sheet = workbook.Sheets[workbook.SheetNames[0]];
  const [titleCells, ...cellRows] = sheet;
  return {
    rows: cellRows.map((cells) => Object.fromEntries(titleCells.map(({ v: title }, index) => [title, cells[index]]))),
    columnWidths: sheet['!cols'].map(({ wch }) => wch),
  };
};

module.exports = { readPdfPages, readSpreadsheet };
