import { generatePDF } from 'react-native-html-to-pdf';
import { moveIntoFilesDirectory } from './filesDirectory';
import { pdfBuilder } from './pdfBuilder';

jest.mock('react-native-html-to-pdf', () => ({ generatePDF: jest.fn(async () => ({ filePath: '/caches/PDF_1.pdf' })) }));
jest.mock('./filesDirectory', () => ({ moveIntoFilesDirectory: jest.fn() }));

it.each([
  ['portrait', 595, 842],
  ['landscape', 842, 595],
])('prints white A4 pages in %s', async (orientation, width, height) => {
  await pdfBuilder.build({ html: '<p>Report</p>', path: 'Report.pdf', orientation });

  expect(generatePDF).toHaveBeenLastCalledWith(expect.objectContaining({ width, height, bgColor: '#FFFFFF' }));
});

it('moves the PDF to the requested path', async () => {
  await pdfBuilder.build({ html: '<p>Report</p>', path: 'exports/Report.pdf' });

  expect(moveIntoFilesDirectory).toHaveBeenLastCalledWith('/caches/PDF_1.pdf', 'exports/Report.pdf');
});
