import { v4 as createUuid } from 'uuid';

import type { RegisterDeviceRequest } from '../../src/shared/api/generated/api.schemas';
import type { Push, PushPermission } from '../../src/shared/services/Push';

type TapListener = (notification: { themeId: string }) => void;

/** A push service that displays nothing. Tests play the user's part through its public members. */
export class FakePush implements Push {
  /** The user's answer to the permission prompt. */
  promptAnswer: PushPermission = 'granted';

  private token = createUuid();
  private readonly changeListeners = new Set<() => void>();
  private readonly tapListeners = new Set<TapListener>();

  constructor(private permission: PushPermission = 'undetermined') {}

  async getPermission(): Promise<PushPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<void> {
    if (this.permission === 'undetermined') {
      this.permission = this.promptAnswer;
    }
  }

  /** Acts as a user who allows notifications there and returns. */
  async openSettings(): Promise<void> {
    this.setPermission('granted');
  }

  async getDevice(): Promise<RegisterDeviceRequest> {
    return { platform: 'android', token: this.token };
  }

  subscribeToChanges(listener: () => void): () => void {
    this.changeListeners.add(listener);
    return () => this.changeListeners.delete(listener);
  }

  subscribeToTaps(listener: TapListener): () => void {
    this.tapListeners.add(listener);
    return () => this.tapListeners.delete(listener);
  }

  setPermission(permission: PushPermission): void {
    this.permission = permission;
    this.changeListeners.forEach((listener) => listener());
  }

  setToken(token: string): void {
    this.token = token;
    this.changeListeners.forEach((listener) => listener());
  }

  tapNotification(themeId: string): void {
    this.tapListeners.forEach((listener) => listener({ themeId }));
  }
}
