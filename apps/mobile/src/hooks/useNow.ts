import { useEffect, useState } from "react";

const TICK_INTERVAL_MS = 30_000;

/** The current time, refreshed often enough for countdowns and for "Today" to change at midnight. */
export function useNow(): Date {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const interval = setInterval(() => setNow(new Date()), TICK_INTERVAL_MS);
    return () => clearInterval(interval);
  }, []);
  return now;
}
