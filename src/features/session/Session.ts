import type { Dispatch } from '@reduxjs/toolkit';

import { ApiError, hasErrorCode } from '../../shared/api/ApiError';
import type { TokenProvider } from '../../shared/api/client';
import type { SessionTokens } from '../../shared/api/generated/api.schemas';
import { refreshSession } from '../../shared/api/generated/auth';
import { createRequiredContext } from '../../shared/hooks/createRequiredContext';
import type { TokenStorage } from '../../shared/services/TokenStorage';
import { RevocationQueue } from './RevocationQueue';
import { sessionRevoked, userChanged } from './sessionSlice';

/** Owns the tokens, which stay out of the Redux store, and reports the signed-in user to it. */
export class Session implements TokenProvider {
  private tokens: SessionTokens | null = null;
  private pendingRotation: Promise<void> | null = null;
  private readonly revocationQueue: RevocationQueue;

  constructor(
    private readonly tokenStorage: TokenStorage,
    private readonly dispatch: Dispatch,
  ) {
    this.revocationQueue = new RevocationQueue(tokenStorage);
  }

  getTokens(): SessionTokens | null {
    return this.tokens;
  }

  async restoreSession(): Promise<void> {
    const [tokens] = await Promise.all([
      // An unreadable keychain entry leads to the sign-in screen, which replaces it.
      this.tokenStorage.loadTokens().catch(() => null),
      this.revocationQueue.restoreTokens(),
    ]);
    if (tokens && this.revocationQueue.hasToken(tokens.refreshToken)) {
      // The app stopped between the two writes of `endSession`.
      await this.discardTokens();
    } else {
      this.setUser(tokens);
    }
    this.sendPendingLogouts();
  }

  async startSession(tokens: SessionTokens): Promise<void> {
    await this.tokenStorage.saveTokens(tokens);
    this.setUser(tokens);
    this.sendPendingLogouts();
  }

  /** Signs out at once, even offline. The logout stays queued until the server answers it. */
  async endSession(): Promise<void> {
    const { tokens } = this;
    this.setUser(null);
    if (tokens) {
      await this.revocationQueue.addToken(tokens.refreshToken);
    }
    await this.tokenStorage.clearTokens().finally(() => this.sendPendingLogouts());
  }

  /** Runs in the background. A logout that fails stays queued for the next call. */
  sendPendingLogouts(): void {
    this.revocationQueue.sendLogouts();
  }

  /** Concurrent callers share one request, and a caller whose tokens are outdated needs none. */
  async refreshTokens(rejectedTokens: SessionTokens): Promise<SessionTokens> {
    if (this.tokens === rejectedTokens) {
      this.pendingRotation ??= this.rotateTokens(rejectedTokens).finally(() => {
        this.pendingRotation = null;
      });
      await this.pendingRotation;
    }
    if (this.tokens?.userId !== rejectedTokens.userId) {
      const message = `user_id ${rejectedTokens.userId} is signed out`;
      throw new ApiError({ code: 'unauthenticated', message });
    }
    return this.tokens;
  }

  private async rotateTokens(oldTokens: SessionTokens): Promise<void> {
    // Only the server's refusal ends the session; any other failure leaves it for a later retry.
    const newTokens = await refreshSession({ refreshToken: oldTokens.refreshToken }).catch(
      (error) => (hasErrorCode(error, 'unauthenticated') ? null : Promise.reject(error)),
    );
    if (this.tokens !== oldTokens) {
      return;
    }
    if (newTokens) {
      this.tokens = newTokens;
      // The tokens in memory serve until the next rotation, which saves again.
      await this.tokenStorage.saveTokens(newTokens).catch(console.warn);
    } else {
      await this.discardTokens();
      this.dispatch(sessionRevoked());
    }
  }

  private async discardTokens(): Promise<void> {
    this.setUser(null);
    await this.tokenStorage.clearTokens();
  }

  private setUser(tokens: SessionTokens | null): void {
    this.tokens = tokens;
    this.dispatch(userChanged(tokens?.userId ?? null));
  }
}

export const [SessionContext, useSession] = createRequiredContext<Session>('SessionContext');
