import { io, type Socket } from 'socket.io-client';

import type { TokenProvider } from '../../shared/api/client';
import type {
  ErrorBody,
  SessionTokens,
  TrainerMessage,
} from '../../shared/api/generated/api.schemas';

const FIRST_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 30_000;
const ORIGIN_PATTERN = /^\w+:\/\/[^/]+/;

type MessageListeners = {
  onMessage: (message: TrainerMessage) => void;
  /** The read state has changed, or the socket has connected and may have missed events. */
  onOutdated: () => void;
};

type ConnectError = Error & { data?: Pick<ErrorBody, 'code'> };

/**
 * The connection to the user's room. `socket.io-client` reconnects by itself after a transport
 * failure but not after the server refuses a token, so this class retries that case.
 */
export class MessageSocket {
  private readonly socket: Socket;
  private sentTokens: SessionTokens | null = null;
  private isEnabled = false;
  private retryDelayMs = 0;
  private retryTimer?: ReturnType<typeof setTimeout>;

  constructor(
    apiUrl: string,
    private readonly tokenProvider: TokenProvider,
    { onMessage, onOutdated }: MessageListeners,
  ) {
    // Socket.IO reads a path in the URL as a namespace, so the prefix belongs in `path`.
    const origin = ORIGIN_PATTERN.exec(apiUrl)?.[0] ?? apiUrl;
    const pathPrefix = apiUrl.slice(origin.length).replace(/\/$/, '');
    this.socket = io(origin, {
      path: `${pathPrefix}/socket.io/`,
      transports: ['websocket'],
      autoConnect: false,
      forceNew: true,
      reconnectionDelay: FIRST_RETRY_DELAY_MS,
      reconnectionDelayMax: MAX_RETRY_DELAY_MS,
      auth: (sendAuth) => {
        this.sentTokens = tokenProvider.getTokens();
        sendAuth({ token: this.sentTokens?.accessToken });
      },
    });

    this.socket.on('connect', () => {
      this.retryDelayMs = 0;
      onOutdated();
    });
    this.socket.on('connect_error', (error) => this.handleConnectError(error));
    this.socket.on('message:new', onMessage);
    this.socket.on('message:read', onOutdated);
  }

  setEnabled(isEnabled: boolean): void {
    if (isEnabled === this.isEnabled) {
      return;
    }
    this.isEnabled = isEnabled;
    clearTimeout(this.retryTimer);
    if (isEnabled) {
      this.socket.connect();
    } else {
      this.socket.disconnect();
    }
  }

  private async handleConnectError({ data }: ConnectError): Promise<void> {
    if (data?.code === 'unauthenticated' && this.sentTokens) {
      // After a failed refresh the server refuses the token again, which repeats the refresh.
      await this.tokenProvider.refreshTokens(this.sentTokens).catch(() => undefined);
    }
    if (this.isEnabled && !this.socket.active) {
      clearTimeout(this.retryTimer);
      this.retryTimer = setTimeout(() => this.socket.connect(), this.retryDelayMs);
      this.retryDelayMs = Math.min(
        this.retryDelayMs * 2 || FIRST_RETRY_DELAY_MS,
        MAX_RETRY_DELAY_MS,
      );
    }
  }
}
