import { useEffect } from 'react';
import AppIcon from '../../components/AppIcon';
import AppText from '../../components/AppText';
import LinkButton from '../../components/LinkButton';
import Stack from '../../components/Stack';
import { useOpenOverlay } from '../../state/overlays';
import { useAccount } from '../../state/session';
import { TONES } from '../../theme';
import { formatInstant } from '../../utils/dates';
import MessageHistorySheet from './MessageHistorySheet';
import { describeMessage, listClientMessages } from './messageSummary';

const POLL_INTERVAL_MS = 2000;

/** The status of the latest message to `client`. */
const MessageStatus = ({ courtCase, client }) => {
  const { sync } = useAccount();
  const openOverlay = useOpenOverlay();
  const [latestMessage] = listClientMessages(courtCase, client);
  const isQueued = latestMessage?.status === 'queued';

  // The WebSocket also triggers this pull, but a weak signal can have dropped it.
  useEffect(() => {
    if (!isQueued) return undefined;
    const intervalId = setInterval(sync.requestSync, POLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [isQueued, sync]);

  if (!latestMessage) return null;
  const { title, icon, tone } = describeMessage(latestMessage);
  const { foreground } = TONES[tone];
  return (
    <Stack horizontal gap={8}>
      <AppIcon icon={icon} color={foreground} size={18} />
      <Stack fill aria-live="polite">
        <AppText variant="small" color="textMuted">
          <AppText variant="smallBold" color={foreground}>
            {title}
          </AppText>
          {!isQueued && ` · ${formatInstant(latestMessage.sentAt, 'D MMM, h:mm a')}`}
        </AppText>
      </Stack>
      <LinkButton label="History" onPress={() => openOverlay(MessageHistorySheet, { initialCase: courtCase, client })} />
    </Stack>
  );
};

export default MessageStatus;
