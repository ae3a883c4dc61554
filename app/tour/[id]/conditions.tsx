export { TourConditionsScreen as default } from '@features/conditions/ConditionsScreen';
