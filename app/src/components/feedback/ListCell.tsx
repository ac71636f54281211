import { useImperativeHandle, useLayoutEffect, useRef, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';

import { measuredRow } from './measured-row';

/**
 * The box around a FlashList row. A layout event can arrive after its row has moved or gone, and
 * FlashList throws on an index that it no longer has, so only the row's present handler hears it.
 */
export function ListCell({ onLayout, ref, style, children }: ViewProps & { ref?: Ref<View> }) {
  const row = useRef<View>(null);
  useImperativeHandle(ref, () => measuredRow(row.current as View), []);
  const handler = useRef<ViewProps['onLayout']>(undefined);
  useLayoutEffect(() => {
    handler.current = onLayout;
    return () => {
      handler.current = undefined;
    };
  }, [onLayout]);
  return (
    <View ref={row} style={style} onLayout={(event) => handler.current?.(event)}>
      {children}
    </View>
  );
}
