import { useEffect, useState } from 'react';
import { useFormat } from '../../hooks/useFormat';
import { now } from '../../services/clock';

const CHECK_EVERY_MS = 1000;

/** "HH:mm" on the resort's clock. It turns with the minute, and draws nothing in between. */
export function useResortTime() {
  const format = useFormat();
  const [time, setTime] = useState(() => format.time(now()));
  useEffect(() => {
    const timer = setInterval(() => setTime(format.time(now())), CHECK_EVERY_MS);
    return () => clearInterval(timer);
  }, [format]);
  return time;
}
