import { MAX_FILE_BYTES } from './fileSize';

// The script is a string because Hermes keeps no function source. It runs in the portal's page, and never reads the CAPTCHA or its input.
const SCRIPT_SOURCE = String.raw`(cnr, maxPdfBytes) => {
  // Android injects the script again when a link changes the URL's fragment.
  if (window.peshi) return;

  const findElement = (selector) => document.querySelector(selector);
  const listInCase = (selector) => [...(findElement('#history_cnr')?.querySelectorAll(selector) ?? [])];
  const readText = (element) => element.textContent.trim();
  const sendMessage = (type, fields) => window.ReactNativeWebView.postMessage(JSON.stringify({ type, ...fields }));
  const reportFailure = (code, pageText = '') => sendMessage('failure', { code: /not\s+uploaded/i.test(pageText) ? 'order_not_uploaded' : code });

  const observeContent = (selector, handleContent) => {
    const element = findElement(selector);
    if (element) new MutationObserver(() => element.innerHTML.trim() && handleContent(element)).observe(element, { childList: true });
  };

  const prepareForm = (cnrInput) => {
    Object.assign(cnrInput, { value: cnr, readOnly: true });
    // The portal's Back and Reset buttons lead to an empty form.
    window.addEventListener('click', () => (cnrInput.value = cnr));
    window.addEventListener('keyup', ({ key, target }) => {
      const searchButton = findElement('#searchbtn');
      if (key === 'Enter' && target.matches('input') && searchButton?.offsetParent) searchButton.click();
    });
    cnrInput.scrollIntoView({ block: 'center' });
  };

  const listBusinessLinks = () => listInCase('a[onclick*="viewBusiness("]');

  // Both order tables have the same markup, so only the preceding heading gives the kind.
  const listOrderRows = (kind, date) => {
    const rows = [];
    let heading = '';
    for (const element of listInCase('h1, h2, h3, h4, h5, h6, tr')) {
      if (!element.matches('tr')) heading = readText(element).toLowerCase();
      else if (heading.startsWith(kind + ' order') && [...element.cells].map(readText).includes(date)) rows.push(element);
    }
    return rows.sort((first, second) => readText(first.cells[0]) - readText(second.cells[0]));
  };

  const readPdf = async (url) => {
    const blob = await (await fetch(url, { mode: 'same-origin' })).blob();
    if (blob.size > maxPdfBytes) return reportFailure('order_too_large');
    const text = await blob.text();
    if (!text.includes('%PDF-')) return reportFailure('refused', text);
    const reader = new FileReader();
    reader.onload = () => sendMessage('order', { base64: reader.result.split(',').pop() });
    reader.readAsDataURL(blob);
  };

  const openOrder = ({ kind, date, ordinal }) => {
    const row = listOrderRows(kind, date)[ordinal - 1];
    const link = row?.querySelector('a[onclick*="displayPdf("]');
    if (!link) return reportFailure('order_without_link', row?.textContent);
    const sendPdf = (url) => readPdf(url).catch(() => reportFailure('refused'));
    // The portal opens the PDF in a new window on a phone, and in a dialog on a wider screen.
    window.open = sendPdf;
    observeContent('#modal_order_body', (dialog) => sendPdf(dialog.querySelector('object').data));
    link.click();
  };

  const openBusiness = ({ date }) => listBusinessLinks().find((link) => readText(link) === date)?.click();

  window.peshi = { openBusiness, openOrder };
  const resultSelector = cnr ? '#history_cnr' : '#res_cause_list';
  if (!findElement(resultSelector) || (cnr && !findElement('#cino'))) return sendMessage('load', { hasForm: false });

  observeContent(resultSelector, (result) => {
    document.activeElement?.blur();
    sendMessage('result', { pageHtml: result.innerHTML, businessDates: listBusinessLinks().map(readText) });
  });
  observeContent('#caseBusinessDiv_cnr', (business) => sendMessage('business', { pageHtml: business.innerHTML }));
  observeContent('.alert-danger-cust', (alert) => {
    // After a wrong CAPTCHA the portal leaves its form hidden.
    if (cnr && !readText(findElement(resultSelector))) findElement('#main_back_cnr')?.click();
    reportFailure('refused', alert.textContent);
  });
  if (cnr) prepareForm(findElement('#cino'));
  for (const input of document.querySelectorAll('input')) {
    input.setAttribute('autocapitalize', 'off');
    input.setAttribute('autocorrect', 'off');
  }
  sendMessage('load', { hasForm: true });
}`;

/** Returns the script for the search form of `cnr`, or for the cause list form when `cnr` is null. */
export const buildPortalScript = (cnr) => `(${SCRIPT_SOURCE})(${JSON.stringify(cnr)}, ${MAX_FILE_BYTES});`;

export const buildPortalCommand = (name, parameters) => `window.peshi.${name}(${JSON.stringify(parameters)});`;
