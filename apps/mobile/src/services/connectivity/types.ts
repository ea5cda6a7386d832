/** Online means that our own server answers, not that the device has a network. */
export interface ConnectivityService {
  subscribe: (listener: (isOnline: boolean) => void) => () => void;
  /** Probes the server now instead of at the next interval. */
  recheck: () => void;
}
