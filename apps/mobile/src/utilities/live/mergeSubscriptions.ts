export interface LiveSubscription {
  cells: string[];
  gameIds: string[];
  tournamentIds: string[];
}

/** The server closes a socket whose subscription exceeds these counts. */
const MAX_VALUE_COUNTS = { cells: 64, gameIds: 500, tournamentIds: 500 };

/** Past a limit, the later `subscriptions` win: they belong to the screens on top. */
export function mergeSubscriptions(subscriptions: Partial<LiveSubscription>[]): LiveSubscription {
  function mergeValues(field: keyof LiveSubscription): string[] {
    const values = [...subscriptions].reverse().flatMap((subscription) => subscription[field] ?? []);
    return [...new Set(values)].slice(0, MAX_VALUE_COUNTS[field]);
  }
  return {
    cells: mergeValues("cells"),
    gameIds: mergeValues("gameIds"),
    tournamentIds: mergeValues("tournamentIds")
  };
}
