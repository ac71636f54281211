import type { GestureResponderEvent } from 'react-native';

import { DOUBLE_TAP } from '@/theme/tokens';

let last = { timestamp: -Infinity, pageX: 0, pageY: 0 };

/**
 * Whether a press counts. The second tap of a double tap does not, whichever control is under the
 * finger by then. It goes by the times of the touches, so a busy app makes no difference.
 */
export function acceptPress(event?: GestureResponderEvent): boolean {
  // A press from a screen reader or a keyboard has no position.
  if (!event?.nativeEvent.pageY) return true;

  const { timestamp, pageX, pageY } = event.nativeEvent;
  const isNear = Math.hypot(pageX - last.pageX, pageY - last.pageY) <= DOUBLE_TAP.radius;
  if (isNear && timestamp - last.timestamp < DOUBLE_TAP.ms) return false;
  last = { timestamp, pageX, pageY };
  return true;
}
