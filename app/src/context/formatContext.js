import { createContext, useContext } from 'react';

export const FormatContext = createContext(null);

/** The formatters of `helpers/format.js`, for the user's language and company. */
export const useFormat = () => useContext(FormatContext);
