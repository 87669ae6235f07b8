import dayjs from 'dayjs';
import {
  createContext,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { AppState } from 'react-native';

import { useRequiredContext } from './useRequiredContext';

const REFRESH_INTERVAL_MS = 60_000;

const TodayContext = createContext<number | null>(null);

function getTodayStart(): number {
  return dayjs().startOf('day').valueOf();
}

export function TodayProvider({ children }: PropsWithChildren): ReactElement {
  const [todayStart, setTodayStart] = useState(getTodayStart);

  useEffect(() => {
    const refreshToday = (): void => setTodayStart(getTodayStart());
    // Timers stop in the background, so the day is also checked when the app resumes.
    const interval = setInterval(refreshToday, REFRESH_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', refreshToday);
    return () => {
      clearInterval(interval);
      subscription.remove();
    };
  }, []);

  return <TodayContext value={todayStart}>{children}</TodayContext>;
}

/** Returns the timestamp at which the current local day starts, and updates after midnight. */
export function useToday(): number {
  return useRequiredContext(TodayContext);
}
