import { lightTheme } from '../../theme';
import { html } from './html';

const { colors } = lightTheme;

// The system fonts need no network and cover the Indian scripts.
// The PDF builder sets the paper size and the margins, so the @page rule holds only the page number, which older engines ignore.
export const PAGE_STYLES = html`<style>
  @page {
    @bottom-right {
      content: 'Page ' counter(page) ' of ' counter(pages);
      font:
        7.5pt Roboto,
        Arial,
        sans-serif;
      color: ${colors.textMuted};
    }
  }
  * {
    box-sizing: border-box;
    margin: 0;
  }
  body {
    font:
      9pt/1.35 -apple-system,
      Roboto,
      Arial,
      sans-serif;
    overflow-wrap: break-word;
    -webkit-text-size-adjust: none;
  }
  header {
    display: flex;
    align-items: center;
    gap: 10pt;
    margin-bottom: 12pt;
  }
  header svg {
    flex: none;
    width: 36pt;
    height: 36pt;
  }
  h1 {
    font-size: 16pt;
    line-height: 1.2;
  }
  h2 {
    margin: 16pt 0 5pt;
    font-size: 11pt;
    break-after: avoid;
  }
  table {
    width: 100%;
    table-layout: fixed;
    border-spacing: 0;
  }
  tr {
    break-inside: avoid;
  }
  th,
  td {
    padding: 4.5pt 4pt;
    border-bottom: 0.5pt solid ${colors.outline};
    text-align: left;
    vertical-align: top;
  }
  thead th {
    border-top: 1pt solid;
    border-bottom: 1pt solid;
    background: ${colors.card};
    font-size: 8pt;
    vertical-align: bottom;
  }
  tbody th {
    width: 20%;
    color: ${colors.textMuted};
    font-weight: normal;
  }
  small,
  footer {
    display: block;
    color: ${colors.textMuted};
    font-size: 7.5pt;
    font-weight: normal;
  }
  footer {
    margin-top: 8pt;
    break-before: avoid;
    break-inside: avoid;
  }
  ol {
    padding-left: 18pt;
  }
  .titles {
    flex: 1;
    min-width: 0;
    font-size: 10pt;
  }
  .author {
    max-width: 35%;
    font-size: 10pt;
    text-align: right;
  }
  .summary {
    padding: 10pt 12pt;
    border-top: 1pt solid;
    border-bottom: 1pt solid;
    background: ${colors.card};
    font-size: 10pt;
  }
  .summary h2 {
    margin: 0 0 3pt;
    font-size: 13pt;
  }
  .highlighted {
    background: ${colors.primarySoft};
    font-weight: bold;
  }
  .multiline {
    white-space: pre-line;
  }
  .blank {
    height: 24pt;
    border: 0.5pt solid ${colors.outline};
    border-radius: 2pt;
  }
</style>`;
