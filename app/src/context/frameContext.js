import { createContext } from 'react';

/** What the navigation gives every screen's frame: the `banner` under the toolbar, and `isDesk` where the menu stays open. */
export const FrameContext = createContext({ banner: null, isDesk: false });
