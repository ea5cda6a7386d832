const INITIAL_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 30_000;

interface ReconnectingSocketOptions {
  createSocket: () => WebSocket;
  onOpen: () => void;
  onMessage: (data: string) => void;
  /** Called when a connection attempt fails or an open connection drops, but not after `close`. */
  onDisconnect: () => void;
}

export interface ReconnectingSocket {
  /** Discards `data` while disconnected; callers restore their state in `onOpen`. */
  send: (data: string) => void;
  close: () => void;
}

/** Exponential backoff, extended by up to 25% so that clients do not all reconnect at once. */
function calculateRetryDelayMs(failureCount: number): number {
  const delayMs = INITIAL_RETRY_DELAY_MS * 2 ** failureCount;
  return Math.min(delayMs * (1 + Math.random() / 4), MAX_RETRY_DELAY_MS);
}

export function openReconnectingSocket(options: ReconnectingSocketOptions): ReconnectingSocket {
  let socket: WebSocket;
  let isOpen = false;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function openSocket(): void {
    socket = options.createSocket();
    socket.onopen = () => {
      isOpen = true;
      failureCount = 0;
      options.onOpen();
    };
    socket.onmessage = (event: MessageEvent<string>) => options.onMessage(event.data);
    socket.onclose = () => {
      isOpen = false;
      retryTimer = setTimeout(openSocket, calculateRetryDelayMs(failureCount));
      failureCount += 1;
      options.onDisconnect();
    };
  }

  openSocket();

  return {
    send(data) {
      if (isOpen) socket.send(data);
    },
    close() {
      clearTimeout(retryTimer);
      isOpen = false;
      socket.onopen = socket.onmessage = socket.onclose = null;
      socket.close();
    }
  };
}
