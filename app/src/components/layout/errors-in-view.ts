import {
  createContext,
  useContext,
  useEffect,
  useReducer,
  useRef,
  useState,
  type RefObject,
} from 'react';
import type { ScrollView, View } from 'react-native';

import { space } from '@/theme/tokens';

/** The fields with an error in the nearest scroll view. */
export const InvalidFields = createContext(new Set<View>());

/** What the smallest phone has room for, between a header and a footer with a message. */
const MOST_SHOWN = 280;

const listeners = new Set<() => void>();

/** Scrolls to the topmost field that shows an error. `useZodForm` calls it after each submit. */
export const showFirstError = () => listeners.forEach((listener) => listener());

/** The ref for a field's view, which `showFirstError` can find while the field is invalid. */
export function useInvalidField(isInvalid: boolean) {
  const fields = useContext(InvalidFields);
  const ref = useRef<View>(null);
  useEffect(() => {
    const view = ref.current;
    if (!isInvalid || !view) return;
    fields.add(view);
    return () => void fields.delete(view);
  }, [fields, isInvalid]);
  return ref;
}

/** For a scroll view and the view that holds its content. Returns the value for `InvalidFields`. */
export function useErrorsInView(
  scroller: RefObject<Pick<ScrollView, 'scrollTo'> | null>,
  content: RefObject<View | null>,
) {
  const [fields] = useState(() => new Set<View>());
  // As state, a request is handled only once the errors that were set before it are drawn.
  const [requests, request] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    listeners.add(request);
    return () => void listeners.delete(request);
  }, []);

  useEffect(() => {
    const inner = content.current;
    if (!inner || fields.size === 0) return;
    // The start of the field, or as much of a tall one as leaves its message, at its end, in view.
    const offsetOf = (field: View) =>
      new Promise<number>((resolve) =>
        field.measureLayout(inner, (_left, top, _width, height) =>
          resolve(Math.max(top - space.lg, top + height - MOST_SHOWN, 0)),
        ),
      );
    void Promise.all([...fields].map(offsetOf)).then((offsets) =>
      scroller.current?.scrollTo({ y: Math.min(...offsets) }),
    );
  }, [requests, fields, scroller, content]);

  return fields;
}
