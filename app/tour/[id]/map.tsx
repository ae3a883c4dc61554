export { TourMapScreen as default } from '@features/map/TourMapScreen';
