export { WeatherPlaceScreen as default } from '@features/conditions/WeatherPlaceScreen';
