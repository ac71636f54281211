import { createContext, createElement, useContext, useLayoutEffect, useState } from 'react';
import { Platform } from 'react-native';

/** iOS presents and dismisses a view controller a few frames after it is asked to. */
const TRANSITION_MS = 32;

const app = { busyUntil: 0 };
const Presenter = createContext(app);

export const resetModals = () => void (app.busyUntil = 0);

/** As strict as iOS, where a refused modal stays unseen and blocks every touch. */
export function FakeModal({ children, ...props }) {
  const presenter = useContext(Presenter);
  const [self] = useState(() => ({ busyUntil: Date.now() + TRANSITION_MS }));

  useLayoutEffect(() => {
    if (Platform.OS !== 'ios') return props.onShow?.();
    if (Date.now() < presenter.busyUntil) throw new Error(`iOS refuses "${props['aria-label']}".`);
    presenter.busyUntil = Infinity;
    const shown = setTimeout(() => props.onShow?.(), TRANSITION_MS);
    return () => {
      clearTimeout(shown);
      presenter.busyUntil = Date.now() + TRANSITION_MS;
    };
    // eslint-disable-next-line react-hooks/exhaustive-deps -- it is presented once.
  }, []);

  return createElement('Modal', props, <Presenter value={self}>{children}</Presenter>);
}
