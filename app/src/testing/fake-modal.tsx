import { createContext, createElement, useContext, useLayoutEffect, useState } from 'react';
import { Platform } from 'react-native';

/** iOS presents and dismisses a view controller a few frames after it is asked to. */
const TRANSITION_MS = 32;

/** Until when the app, or a modal, cannot present one. */
const busyUntil = new Map();
const Presenter = createContext('app');

export const resetModals = () => busyUntil.clear();

/** As strict as iOS, where a refused modal stays unseen and blocks every touch. */
export function FakeModal({ children, ...props }) {
  const presenter = useContext(Presenter);
  const [self] = useState(() => {
    const id = Symbol();
    busyUntil.set(id, Date.now() + TRANSITION_MS);
    return id;
  });

  useLayoutEffect(() => {
    if (Platform.OS !== 'ios') return props.onShow?.();
    if (Date.now() < busyUntil.get(presenter))
      throw new Error(`iOS refuses "${props['aria-label']}".`);
    busyUntil.set(presenter, Infinity);
    const shown = setTimeout(() => props.onShow?.(), TRANSITION_MS);
    return () => {
      clearTimeout(shown);
      busyUntil.set(presenter, Date.now() + TRANSITION_MS);
    };
    // eslint-disable-next-line react-hooks/exhaustive-deps -- it is presented once.
  }, []);

  return createElement('Modal', props, <Presenter value={self}>{children}</Presenter>);
}
