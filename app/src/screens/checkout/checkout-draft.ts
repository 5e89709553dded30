import { accountStorage } from '../../services/storage';
import type { CheckoutValues } from './checkout-values';

/** What outlives a reload or a trip to the bank's page. The card never touches the disk. */
export type CheckoutDraft = Omit<CheckoutValues, 'card' | 'saveCard'>;

const keyFor = (region: string): string => `checkout-draft:1:${region}`;

export async function readDraft(region: string): Promise<Partial<CheckoutDraft>> {
  return (await accountStorage.read<CheckoutDraft>(keyFor(region))) ?? {};
}

export function writeDraft(
  region: string,
  { card: _card, saveCard: _consent, ...draft }: CheckoutValues,
): void {
  void accountStorage.write(keyFor(region), draft);
}

export function clearDraft(region: string): Promise<void> {
  return accountStorage.remove(keyFor(region));
}
