import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { GestureDetector } from 'react-native-gesture-handler';
import styled from 'styled-components/native';
import { useDevice } from '../../state/device';
import { useZoom } from './useZoom';

// Android otherwise decodes a local image at the size of its view, which blurs the text of a zoomed page.
const ANDROID_DECODE_SCALE = 2;

/** A zoomable image, or `fallback` if the file at `path` cannot be decoded. */
const ImageViewer = ({ path, name, fallback }) => {
  const { files } = useDevice();
  const { data: uri, isError } = useQuery({ queryKey: ['fileUri', path], queryFn: () => files.getUri(path) });
  const [hasFailed, setHasFailed] = useState(false);
  const { gesture, transform, handleLayout } = useZoom();

  if (isError || hasFailed) return fallback;
  return (
    <GestureDetector gesture={gesture}>
      <Viewport onLayout={handleLayout}>
        {uri && (
          <Picture
            accessible
            aria-label={name}
            source={{ uri }}
            resizeMode="contain"
            resizeMethod="resize"
            resizeMultiplier={ANDROID_DECODE_SCALE}
            style={{ transform }}
            onError={() => setHasFailed(true)}
          />
        )}
      </Viewport>
    </GestureDetector>
  );
};

const Viewport = styled.View`
  flex: 1;
  overflow: hidden;
  background-color: ${({ theme }) => theme.colors.divider};
`;

const Picture = styled.Image`
  flex: 1;
`;

export default ImageViewer;
