import Big from 'big.js';

// Stands in for the last visit at a site that has had none.
const TYPICAL_TRIP_KM = 30;

/** Ten times the usual distance is more often a missed decimal mark than a long drive. */
export const isUnusualDistance = (km, lastKm) =>
  Big(km).gte(Big(lastKm ?? TYPICAL_TRIP_KM).times(10));
