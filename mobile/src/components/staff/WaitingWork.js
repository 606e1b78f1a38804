import { createContext, useContext } from 'react';

export const WaitingWorkContext = createContext(null);

/** A place in a board's header, which the shell fills with work that waits in other areas. */
export const WaitingWork = () => useContext(WaitingWorkContext);
