import dayjs from 'dayjs';
import BatteryFull from 'lucide-react-native/icons/battery-full';
import Plane from 'lucide-react-native/icons/plane';
import Wifi from 'lucide-react-native/icons/wifi';
import { useEffect, useState } from 'react';
import { network } from '../fakes/network';

const CLOCK_INTERVAL_MS = 10_000;

const formatCurrentTime = () => dayjs().format('h:mm');

const StatusBar = () => {
  const [time, setTime] = useState(formatCurrentTime);
  const [isOnline, setIsOnline] = useState(true);
  const NetworkIcon = isOnline ? Wifi : Plane;

  useEffect(() => network.subscribe(setIsOnline), []);
  useEffect(() => {
    const interval = setInterval(() => setTime(formatCurrentTime()), CLOCK_INTERVAL_MS);
    return () => clearInterval(interval);
  }, []);

  return (
    <>
      <div className="status-bar" data-time={time} aria-hidden>
        <NetworkIcon size={17} color="currentColor" />
        <BatteryFull size={22} color="currentColor" />
      </div>
      <div className="home-indicator" />
    </>
  );
};

export default StatusBar;
