import { Platform } from 'react-native';
import { generatePDF } from 'react-native-html-to-pdf';
import { lightTheme } from '../theme';
import { moveIntoFilesDirectory } from './filesDirectory';

const A4_POINTS = { portrait: { width: 595, height: 842 }, landscape: { width: 842, height: 595 } };
const MARGIN_POINTS = 36;

export const pdfBuilder = {
  build: async ({ html, path, orientation = 'portrait' }) => {
    const { filePath } = await generatePDF({
      ...A4_POINTS[orientation],
      // Android takes the page margin from CSS, and iOS from `padding`.
      html: Platform.OS === 'android' ? `${html}<style>@page { margin: ${MARGIN_POINTS}pt; }</style>` : html,
      padding: MARGIN_POINTS,
      // The default page colour on iOS is beige.
      bgColor: lightTheme.colors.background,
      shouldPrintBackgrounds: true,
    });
    await moveIntoFilesDirectory(filePath, path);
  },
};
