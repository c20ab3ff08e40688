import { createContext } from 'react';

/** What the navigation gives every screen's frame: the `banner` under the toolbar, and `hasMenuButton`. */
export const FrameContext = createContext({ banner: null, hasMenuButton: false });
