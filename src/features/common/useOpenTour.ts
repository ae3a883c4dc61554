import { useRouter } from 'expo-router';
import { useCallback } from 'react';

/** Navigates instead of pushing, so that a double tap opens the tour once. */
export function useOpenTour(): (id: string) => void {
  const router = useRouter();
  return useCallback((id) => router.navigate({ pathname: '/tour/[id]', params: { id } }), [router]);
}
