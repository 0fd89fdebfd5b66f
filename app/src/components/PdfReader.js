import { useState } from 'react';
import styled from 'styled-components/native';
import { useDevice } from '../state/device';
import AppText from './AppText';
import { useBottomInset } from './useBottomInset';

/** A zoomable PDF with its page number, or `fallback` if the file at `path` cannot be rendered. */
const PdfReader = ({ path, fallback }) => {
  const { PdfView } = useDevice().views;
  const bottomInset = useBottomInset();
  const [position, setPosition] = useState(null);
  const [hasFailed, setHasFailed] = useState(false);

  if (hasFailed) return fallback;
  return (
    <Backdrop>
      <PdfView path={path} onPageChange={setPosition} onError={() => setHasFailed(true)} />
      {position && (
        <PageNumber style={{ bottom: bottomInset + 16 }}>
          <AppText variant="smallBold" color="onHeader" aria-live="polite">
            Page {position.page} of {position.pageCount}
          </AppText>
        </PageNumber>
      )}
    </Backdrop>
  );
};

const Backdrop = styled.View`
  flex: 1;
  background-color: ${({ theme }) => theme.colors.divider};
`;

const PageNumber = styled.View`
  position: absolute;
  align-self: center;
  padding: 6px 14px;
  border-radius: 20px;
  pointer-events: none;
  background-color: ${({ theme }) => theme.colors.header};
`;

export default PdfReader;
