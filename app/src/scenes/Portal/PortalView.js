import { useState } from 'react';
import styled from 'styled-components/native';
import OrderNotUploaded from '../../components/OrderNotUploaded';
import SkeletonRows from '../../components/SkeletonRows';
import Stack from '../../components/Stack';
import { useDevice } from '../../state/device';
import { buildPortalScript } from '../../utils/portalScript';
import PortalNotice from './PortalNotice';
import PortalProgress from './PortalProgress';
import PortalUnreachable from './PortalUnreachable';
import { usePortalVisit } from './usePortalVisit';

const CAUSE_LIST_QUERY = '?p=cause_list/index';

/** The portal's search form for `cnr`, or its cause list form without one. */
const PortalView = ({ cnr = null, instruction, processVisit, onFinish, onReload }) => {
  const { config, views } = useDevice();
  const [isLoaded, setIsLoaded] = useState(false);
  const [hasLoadFailed, setHasLoadFailed] = useState(false);
  const { webViewRef, handleMessage, progress, isProcessing, error, retryProcessing } = usePortalVisit({ processVisit, onFinish });

  if (hasLoadFailed) return <PortalUnreachable onRetry={onReload} />;
  if (error?.code === 'order_not_uploaded') return <OrderNotUploaded onRetry={onReload} />;

  const isCovered = !isLoaded || isProcessing;
  return (
    <Stack fill>
      <Stack fill aria-hidden={isCovered}>
        {/* When only Peshi's server was unreachable, the same page is sent again without another CAPTCHA. */}
        <PortalNotice instruction={instruction} error={error} progress={progress} onRetry={error?.isNetworkError ? retryProcessing : onReload} />
        <views.WebView
          ref={webViewRef}
          url={cnr ? config.portalUrl : `${config.portalUrl}${CAUSE_LIST_QUERY}`}
          injectedScript={buildPortalScript(cnr)}
          onMessage={handleMessage}
          onLoadEnd={() => setIsLoaded(true)}
          onError={() => setHasLoadFailed(true)}
        />
      </Stack>
      {isCovered && <Cover>{isProcessing ? <PortalProgress progress={progress} /> : <SkeletonRows />}</Cover>}
    </Stack>
  );
};

const Cover = styled.View`
  position: absolute;
  top: 0;
  right: 0;
  bottom: 0;
  left: 0;
  background-color: ${({ theme }) => theme.colors.background};
`;

export default PortalView;
