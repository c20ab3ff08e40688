export const zoneName = (zone) => zone.replaceAll('_', ' ');
