import axios from 'axios';
import { writeBlob } from './blobStorage';

export const pdfBuilder = {
  build: async ({ html, path, orientation }) => {
    const response = await axios.post('/print-pdf', { html, orientation }, { responseType: 'blob' });
    await writeBlob(path, response.data);
  },
};
