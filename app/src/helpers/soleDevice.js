import { deviceSearchText } from '../../../domain/search.js';
import { matching } from './matching';

export const devicesMatching = (devices, query) => matching(devices, query, deviceSearchText);

/** The device that needs no choosing: the customer's only one, or the only one that a search found. */
export const soleDevice = (customer, query = '') => {
  const active = customer.devices.filter((device) => device.active);
  const candidates = active.length === 1 ? active : devicesMatching(active, query);
  return candidates.length === 1 ? candidates[0] : undefined;
};
