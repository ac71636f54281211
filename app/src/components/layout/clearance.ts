import { createContext, useContext } from 'react';

export const BottomClearance = createContext(0);

/** The room that scrolling content leaves at its end, which includes the home bar. */
export const useBottomClearance = () => useContext(BottomClearance);
