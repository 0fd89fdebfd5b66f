import Pdf from 'react-native-pdf';
import styled from 'styled-components/native';
import { getFileUri } from './filesDirectory';

const FIT_WIDTH_POLICY = 0;

const PdfView = ({ path, onPageChange, onError }) => (
  <Document
    source={{ uri: getFileUri(path) }}
    fitPolicy={FIT_WIDTH_POLICY}
    onLoadComplete={(pageCount) => onPageChange({ page: 1, pageCount })}
    onPageChanged={(page, pageCount) => onPageChange({ page, pageCount })}
    onError={onError}
  />
);

const Document = styled(Pdf)`
  flex: 1;
  background-color: transparent;
`;

export default PdfView;
