import type { Notice } from '@core/content/notice';
import { useNotices } from '@state/content/catalogue';

export const useTourNotices = (tourId: string): Notice[] =>
  useNotices().notices.filter(({ tourIds }) => tourIds.includes(tourId));
