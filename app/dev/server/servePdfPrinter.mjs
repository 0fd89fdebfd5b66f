import { json } from 'node:stream/consumers';
import { createRequire } from 'node:module';
import { chromium } from 'playwright-core';

// Vite bundles its config as an ES module, in which the `require` calls of an imported CommonJS file fail.
const { findChromium } = createRequire(import.meta.url)('../findChromium.js');

const MARGIN = '0.5in';

const printPdf = async ({ html, orientation }) => {
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
    await page.setContent(html);
    return await page.pdf({
      format: 'A4',
      landscape: orientation === 'landscape',
      margin: { top: MARGIN, right: MARGIN, bottom: MARGIN, left: MARGIN },
      printBackground: true,
    });
  } finally {
    await browser.close();
  }
};

const addMiddleware = (server) => {
  server.middlewares.use('/print-pdf', async (request, response, next) => {
    try {
      const pdf = await printPdf(await json(request));
      response.setHeader('Content-Type', 'application/pdf').end(pdf);
    } catch (error) {
      next(error);
    }
  });
};

/** A Vite plugin that answers `POST /print-pdf {html, orientation}` with a PDF, which a page cannot produce by itself. */
export const servePdfPrinter = () => ({ name: 'serve-pdf-printer', configureServer: addMiddleware, configurePreviewServer: addMiddleware });
