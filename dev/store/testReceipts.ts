import type { TestSubscription } from './storeSwitches';

/** As long as one of Apple's, so that whatever limits a header's size shows up here first. */
const RECEIPT_LENGTH = 6000;

export const testReceipt = ({ productId, expiresAt }: TestSubscription): string =>
  `test-receipt:${productId}:${Date.parse(expiresAt)}:`.padEnd(RECEIPT_LENGTH, 'x');

/** Ignores the expiry, since the server does not share the app's simulated clock. */
export const verifyTestReceipt = async (receipt: string): Promise<boolean> =>
  receipt.length === RECEIPT_LENGTH && /^test-receipt:[\w.]+:\d+:x+$/.test(receipt);
