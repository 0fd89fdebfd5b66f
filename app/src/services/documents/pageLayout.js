import { lightTheme } from '../../theme';
import { BRAND_MARK_PATH } from '../../utils/brandMark';
import { formatInstant } from '../../utils/dates';
import { html } from './html';
import { PAGE_STYLES } from './pageStyles';

const BRAND_MARK = html`<svg viewBox="0 0 64 64">
  <rect width="64" height="64" rx="14" fill="${lightTheme.colors.header}" />
  <path d="${BRAND_MARK_PATH}" fill="${lightTheme.colors.onHeader}" />
</svg>`;

/** Returns the HTML source of a whole document. The phones' PDF engines run scripts and load URLs, which the policy forbids. */
export const buildPageSource = ({ title, subtitle, advocateName, content, footnote }) =>
  html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'" />
        <title>${title}</title>
        ${PAGE_STYLES}
      </head>
      <body>
        <header>
          ${BRAND_MARK}
          <div class="titles">
            <h1>${title}</h1>
            ${subtitle}
          </div>
          <div class="author"><b>${advocateName}</b><small>Advocate</small></div>
        </header>
        ${content}
        <footer>${footnote} Prepared with Peshi on ${formatInstant(Date.now())}.</footer>
      </body>
    </html>`.source;

/** A column is `{ title, widthPercent, buildCell(row, index) }`. */
export const buildTable = (columns, rows, isRowHighlighted = () => false) => {
  const buildRow = (row, index) => {
    const cells = columns.map(({ buildCell }) => html`<td>${buildCell(row, index)}</td>`);
    return html`<tr class="${isRowHighlighted(row) && 'highlighted'}">
      ${cells}
    </tr>`;
  };
  return html`<table>
    <thead>
      <tr>
        ${columns.map(({ title, widthPercent }) => html`<th style="width: ${widthPercent}%">${title}</th>`)}
      </tr>
    </thead>
    <tbody>
      ${rows.map(buildRow)}
    </tbody>
  </table>`;
};

/** Returns `content` with each of the non-empty `captions` on a small line below it. */
export const addCaptions = (content, ...captions) => [content, captions.filter(Boolean).map((caption) => html`<small>${caption}</small>`)];
