import type { Billing } from '@core/pro/billing';

const unavailable = () => Promise.reject(new Error('This build is not bound to an app store.'));

/** The store of a build that has no billing adapter: the paywall says that it is unavailable. */
export const unboundStore: Billing = {
  getProducts: unavailable,
  purchase: unavailable,
  restore: unavailable,
  getEntitlement: unavailable,
  onChange: () => () => {},
};
