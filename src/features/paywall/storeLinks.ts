import type { AppSetup } from '@core/services/services';

/** The terms that govern a purchase where the publisher has none of its own. */
export const STORE_TERMS_URL = {
  ios: 'https://www.apple.com/legal/internet-services/itunes/dev/stdeula/',
  android: 'https://play.google.com/about/play-terms/',
};

export function manageSubscriptionUrl(
  { platform, appId }: Pick<AppSetup, 'platform' | 'appId'>,
  productId: string | null,
): string {
  if (platform === 'ios') return 'https://apps.apple.com/account/subscriptions';
  const query = productId ? `?${new URLSearchParams({ package: appId, sku: productId })}` : '';
  return `https://play.google.com/store/account/subscriptions${query}`;
}
