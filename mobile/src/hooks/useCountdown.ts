import { useEffect, useState } from 'react';

import { useAdapters } from '../providers/AdaptersProvider';

const TICK_INTERVAL_MS = 1000;

interface Countdown {
  secondsLeft: number;
  start: (seconds: number) => void;
}

/** Counts down by the clock rather than by ticks, since timers pause in the background. */
export function useCountdown(initialSeconds = 0): Countdown {
  const { clock } = useAdapters();
  const [endTime, setEndTime] = useState(() => clock.now() + initialSeconds * 1000);
  const [secondsLeft, setSecondsLeft] = useState(initialSeconds);
  const isRunning = secondsLeft > 0;

  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(
      () => setSecondsLeft(Math.max(Math.round((endTime - clock.now()) / 1000), 0)),
      TICK_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [clock, endTime, isRunning]);

  function start(seconds: number): void {
    setEndTime(clock.now() + seconds * 1000);
    setSecondsLeft(seconds);
  }

  return { secondsLeft, start };
}
