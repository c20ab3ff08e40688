import { MENU, menuEntry } from '../data/menu';
import { SCREENS } from './screens';

// This only keeps out of sight what a role cannot use. The server does the refusing.

export const screensFor = (role) =>
  SCREENS.filter((screen) => (menuEntry(screen.name) ?? screen).roles?.includes(role) ?? true);

export const menuFor = (role) =>
  MENU.filter((entry) => screensFor(role).some((screen) => screen.name === entry.name));
