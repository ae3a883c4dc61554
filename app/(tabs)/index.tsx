export { TourListScreen as default } from '@features/list/TourListScreen';
