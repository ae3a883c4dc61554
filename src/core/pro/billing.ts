export const ENTITLEMENT_STATES = ['none', 'active', 'grace', 'expired'] as const;

/** What the store knows of the subscription. */
export interface StoreEntitlement {
  state: (typeof ENTITLEMENT_STATES)[number];
  productId: string | null;
  /** In grace, the end of grace. */
  expiresAt: string | null;
  /** Opaque. Sent to our own server alone, and never logged. */
  receipt: string | null;
}

export interface Product {
  id: string;
  period: 'monthly' | 'yearly';
  /** The amount billed, as the store spells it for this user. */
  localisedPrice: string;
}

type PurchaseAnswer =
  | { status: 'purchased'; entitlement: StoreEntitlement }
  | { status: 'cancelled' }
  /** Awaits approval or payment. `onChange` reports the result. */
  | { status: 'pending' };

/** The app store. A call rejects when the store refuses or cannot be reached, and may hang. */
export interface Billing {
  getProducts(): Promise<Product[]>;
  purchase(productId: string): Promise<PurchaseAnswer>;
  restore(): Promise<StoreEntitlement>;
  getEntitlement(): Promise<StoreEntitlement>;
  onChange(listener: (entitlement: StoreEntitlement) => void): () => void;
}
