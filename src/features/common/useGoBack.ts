import { useRouter } from 'expo-router';
import { useCallback } from 'react';

/** Goes back, or to the list where a link opened this screen with nothing beneath it. */
export function useGoBack(): () => void {
  const router = useRouter();
  return useCallback(() => (router.canGoBack() ? router.back() : router.replace('/')), [router]);
}
