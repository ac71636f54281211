import { createContext, useContext } from 'react';

export const BottomClearance = createContext(0);

/** The room that scrolling content leaves at its end for the home bar and a floating button. */
export const useBottomClearance = () => useContext(BottomClearance);
