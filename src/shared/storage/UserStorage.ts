import { deviceStorage } from './deviceStorage';

/** Part of every key. A release that changes a stored shape must migrate the older keys. */
const STORAGE_FORMAT_VERSION = 1;

/** JSON values on the phone that belong to one user. Operations run in the order of their calls. */
export class UserStorage {
  private readonly keyPrefix: string;
  private lastOperation: Promise<unknown> = Promise.resolve();
  private isErased = false;

  constructor(userId: string) {
    this.keyPrefix = `v${STORAGE_FORMAT_VERSION}/${userId}/`;
  }

  readValue<Value>(key: string): Promise<Value | undefined> {
    return this.enqueueOperation(async () => {
      const json = await deviceStorage.getItem(this.keyPrefix + key);
      return json === null ? undefined : JSON.parse(json);
    });
  }

  /** Does nothing after `eraseAll`, so that a late response cannot restore erased data. */
  writeValue(key: string, value: unknown): Promise<void> {
    return this.enqueueOperation(async () => {
      if (!this.isErased) {
        await deviceStorage.setItem(this.keyPrefix + key, JSON.stringify(value));
      }
    });
  }

  removeValues(keys: string[]): Promise<void> {
    return this.enqueueOperation(() =>
      deviceStorage.removeMany(keys.map((key) => this.keyPrefix + key)),
    );
  }

  async listKeys(): Promise<string[]> {
    const keys = await this.enqueueOperation(() => deviceStorage.getAllKeys());
    return keys
      .filter((key) => key.startsWith(this.keyPrefix))
      .map((key) => key.slice(this.keyPrefix.length));
  }

  async eraseAll(): Promise<void> {
    this.isErased = true;
    await this.removeValues(await this.listKeys());
  }

  async waitForWrites(): Promise<void> {
    await this.lastOperation;
  }

  private enqueueOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = this.lastOperation.then(operation);
    // The caller receives the failure; later operations still run.
    this.lastOperation = result.catch(() => undefined);
    return result;
  }
}
