import { useEffect, useRef, type RefObject } from 'react';
import {
  Keyboard,
  Platform,
  TextInput,
  type ScrollViewProps,
  type ScrollView,
  type View,
} from 'react-native';

import { space } from '@/theme/tokens';

import { isAnyLayerOpen } from './QueuedModal';

/** Room for a field's label above its input, and for its hint or error below. */
const MARGIN = space.xxxl;

/**
 * Props for a `ScrollView` that the keyboard shortens. Android then scrolls to the focused input
 * by itself, but iOS leaves it wherever it was, which is often behind the pinned action.
 */
export function useFocusedInputInView(
  ref: RefObject<ScrollView | null>,
  content: RefObject<View | null>,
) {
  const shown = useRef({ top: 0, height: 0 });

  useEffect(() => {
    if (Platform.OS !== 'ios') return;
    const reveal = (_left: number, top: number, _width: number, height: number) => {
      // Of an input that is taller than the room, the start is kept.
      const y = Math.min(top - MARGIN, top + height + MARGIN - shown.current.height);
      if (y > shown.current.top) ref.current?.scrollTo({ y });
    };
    // Not sooner: a scroll stops at the end of the view as it is while the keyboard still moves.
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const input = TextInput.State.currentlyFocusedInput() as View | null;
      // An input of another screen cannot be measured against this one, and is left alone.
      if (content.current && !isAnyLayerOpen()) input?.measureLayout(content.current, reveal);
    });
    return () => subscription.remove();
  }, [ref, content]);

  const tracking: ScrollViewProps = {
    onLayout: ({ nativeEvent }) => (shown.current.height = nativeEvent.layout.height),
    onScroll: ({ nativeEvent }) => (shown.current.top = nativeEvent.contentOffset.y),
  };
  return Platform.OS === 'ios' ? tracking : {};
}
