import {createContext, useContext} from 'react';

export const NowContext = createContext(null);

/** Returns the current time, updated every minute and on return to the foreground. */
export const useNow = () => useContext(NowContext);
