import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { v4 as createUuid } from 'uuid';

import type { StoreReceipt, SubscriptionPlan } from '../../src/shared/api/generated/api.schemas';
import type { Billing, BillingResult, StorePlan } from '../../src/shared/services/Billing';

/** `failure` rejects a store request, and `unresponsive` never answers it. */
export const BILLING_SCENARIOS = [
  'success',
  'cancelled',
  'pending',
  'failure',
  'unresponsive',
] as const;

const PLANS: StorePlan[] = [
  { plan: 'monthly', displayPrice: '€5.99', priceMicros: 5_990_000 },
  { plan: 'yearly', displayPrice: '€49.99', priceMicros: 49_990_000 },
];

type PurchaseStatus = 'pending' | 'unfinished' | 'finished';

/** Issues receipts for the development server. Like a store's, its purchases outlive a sign-out. */
export class FakeBilling implements Billing {
  scenario: (typeof BILLING_SCENARIOS)[number] = 'success';

  /** Maps each receipt to its `PurchaseStatus`. */
  private readonly storage = createAsyncStorage('fake-billing');
  private readonly listeners = new Set<() => void>();

  async getPlans(): Promise<StorePlan[]> {
    await this.simulateRequest();
    return PLANS;
  }

  async buy(plan: SubscriptionPlan, accountToken: string): Promise<BillingResult> {
    await this.simulateRequest();
    if (this.scenario === 'cancelled') {
      return { status: 'cancelled' };
    }
    const receipt = JSON.stringify({ id: createUuid(), plan, accountToken });
    if (this.scenario === 'pending') {
      await this.setStatus(receipt, 'pending');
      return { status: 'pending' };
    }
    await this.setStatus(receipt, 'unfinished');
    return { status: 'success', receipts: [{ store: 'apple', receipt }] };
  }

  async restore(): Promise<BillingResult> {
    await this.simulateRequest();
    if (this.scenario === 'cancelled' || this.scenario === 'pending') {
      return { status: this.scenario };
    }
    return { status: 'success', receipts: await this.listReceipts('unfinished', 'finished') };
  }

  listUnfinishedReceipts(): Promise<StoreReceipt[]> {
    return this.listReceipts('unfinished');
  }

  finishPurchase({ receipt }: StoreReceipt): Promise<void> {
    return this.setStatus(receipt, 'finished');
  }

  subscribeToPurchases(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  async confirmPendingPurchases(): Promise<void> {
    for (const { receipt } of await this.listReceipts('pending')) {
      await this.setStatus(receipt, 'unfinished');
    }
    this.listeners.forEach((listener) => listener());
  }

  clearPurchases(): Promise<void> {
    return this.storage.clear();
  }

  private async simulateRequest(): Promise<void> {
    if (this.scenario === 'failure') {
      throw new Error('FakeBilling scenario is "failure"');
    }
    if (this.scenario === 'unresponsive') {
      await new Promise(() => {});
    }
  }

  private setStatus(receipt: string, status: PurchaseStatus): Promise<void> {
    return this.storage.setItem(receipt, status);
  }

  private async listReceipts(...statuses: PurchaseStatus[]): Promise<StoreReceipt[]> {
    const statusByReceipt = await this.storage.getMany(await this.storage.getAllKeys());
    return Object.entries(statusByReceipt)
      .filter(([, status]) => statuses.includes(status as PurchaseStatus))
      .map(([receipt]) => ({ store: 'apple', receipt }));
  }
}
