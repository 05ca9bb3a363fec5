import { hasErrorCode } from '../../shared/api/ApiError';
import { logOut } from '../../shared/api/generated/auth';
import type { TokenStorage } from '../../shared/services/TokenStorage';

/** Keeps the refresh tokens of signed-out sessions until the server has answered their logout. */
export class RevocationQueue {
  private readonly refreshTokens = new Set<string>();

  constructor(private readonly tokenStorage: TokenStorage) {}

  async restoreTokens(): Promise<void> {
    const storedTokens = await this.tokenStorage.loadPendingRevocations().catch(() => []);
    storedTokens.forEach((refreshToken) => this.refreshTokens.add(refreshToken));
  }

  hasToken(refreshToken: string): boolean {
    return this.refreshTokens.has(refreshToken);
  }

  async addToken(refreshToken: string): Promise<void> {
    // Reads again, so that the save cannot erase tokens that a failed read left out.
    await this.restoreTokens();
    this.refreshTokens.add(refreshToken);
    await this.saveTokens();
  }

  /** A logout is idempotent, so calls may overlap. */
  async sendLogouts(): Promise<void> {
    for (const refreshToken of [...this.refreshTokens]) {
      const isSettled = await logOut({ refreshToken }).then(() => true, isRefusal);
      if (isSettled) {
        this.refreshTokens.delete(refreshToken);
        await this.saveTokens();
      }
    }
  }

  /** After a storage failure, the tokens in memory are still sent until the app stops. */
  private saveTokens(): Promise<void> {
    return this.tokenStorage.savePendingRevocations([...this.refreshTokens]).catch(console.warn);
  }
}

function isRefusal(error: unknown): boolean {
  return hasErrorCode(error, 'unauthenticated', 'validation_failed', 'invalid_request');
}
