export const DEVICE_ICONS = { boiler: 'water-boiler', heat_pump: 'heat-pump' };

export const ROLE_ICONS = {
  manager: 'account-tie',
  internal: 'account-hard-hat',
  external: 'truck',
};
