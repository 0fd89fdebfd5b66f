import { useAtom } from 'jotai';
import { useEffect } from 'react';
import { createPortal } from 'react-dom';
import markUrl from '../../assets/mark.svg';
import { bannerNotificationAtom } from '../fakes/notifications';
import { pressNotification } from '../fakes/pushGateway';

const DISPLAY_DURATION_MS = 6000;

const NotificationBanner = () => {
  const [message, setMessage] = useAtom(bannerNotificationAtom);

  useEffect(() => {
    const timeoutId = setTimeout(() => setMessage(null), DISPLAY_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [message, setMessage]);

  if (!message) return null;
  // The banner is outside the phone's element, so that a test that looks for text in the app does not find it here.
  return createPortal(
    <button key={message.key} className="notification-banner" data-testid="notification-banner" onClick={() => pressNotification(message)}>
      <img src={markUrl} alt="" />
      <strong>{message.title}</strong>
      <span>{message.body}</span>
    </button>,
    document.body
  );
};

export default NotificationBanner;
