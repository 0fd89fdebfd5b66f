import { useAtom } from 'jotai';
import { useEffect } from 'react';
import markUrl from '../../assets/mark.svg';
import { bannerNotificationAtom } from '../fakes/notifications';
import { pressNotification } from '../fakes/pushGateway';

const DISPLAY_DURATION_MS = 6000;

const NotificationBanner = () => {
  const [message, setMessage] = useAtom(bannerNotificationAtom);

  useEffect(() => {
    if (!message) return undefined;
    const timeoutId = setTimeout(() => setMessage(null), DISPLAY_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [message, setMessage]);

  if (!message) return null;
  return (
    <button key={message.key} className="notification-banner" data-testid="notification-banner" onClick={() => pressNotification(message)}>
      <img src={markUrl} alt="" />
      <strong>{message.title}</strong>
      <span>{message.body}</span>
    </button>
  );
};

export default NotificationBanner;
