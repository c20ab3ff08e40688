/**
 * Every screen behind the sign-in, as `{ name, component, path, roles? }`. A screen of the main menu
 * takes its roles from there, and any other without `roles` is open to all.
 */
export const SCREENS = [];
