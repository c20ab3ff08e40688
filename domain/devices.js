export const DEVICE_TYPES = ['boiler', 'heat_pump'];

/** Judged on the order date for an order, and on today for the device itself. */
export const warrantyStatus = (device, date) =>
  device.warranty_end && device.warranty_end >= date ? 'active' : 'expired';

/** Where the device stands: a landlord's boilers are not at the landlord's address. */
export const siteAddress = ({ customer, device }) => device.site_address || customer.address;
