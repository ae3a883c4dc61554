/**
 * A car park of the sample edition that has free tours. The massif is laid out around it, on the
 * farmland of the Inn plain, so that no invented line lies on a real mountain.
 */
export const HOME_PARKING = { lat: 48.3, lon: 13.25 };
