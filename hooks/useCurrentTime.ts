import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';

const UPDATE_INTERVAL_MS = 1000;

/** Returns `Date.now()`, updated every second while the screen is focused. */
export function useCurrentTime(): number {
  const isFocused = useIsFocused();
  const [currentTime, setCurrentTime] = useState(Date.now);

  useEffect(() => {
    if (!isFocused) {
      return;
    }
    setCurrentTime(Date.now());
    const timer = setInterval(
      () => setCurrentTime(Date.now()),
      UPDATE_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [isFocused]);

  return currentTime;
}
