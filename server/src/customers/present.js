import { warrantyStatus } from '../../../domain/devices.js';

export const presentCustomer = ({ sort_name, search_text, revision, ...customer }) => customer;

export const presentDevice = ({ sort_name, search_text, ...device }, today) => ({
  ...device,
  warranty_status: warrantyStatus(device, today),
});
