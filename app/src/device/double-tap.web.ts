import type { GestureResponderEvent } from 'react-native';

import { DOUBLE_TAP } from '@/theme/tokens';

/**
 * Every press counts, and leaves an invisible disc under the finger that takes a second tap. That
 * also protects what is no control of ours, such as a link or an input that slides into its place.
 */
export function acceptPress(event?: GestureResponderEvent): boolean {
  const click: unknown = event?.nativeEvent;
  // A click from a keyboard has a `detail` of 0.
  if (!(click instanceof MouseEvent) || click.detail === 0) return true;

  const { radius, ms } = DOUBLE_TAP;
  const disc = document.body.appendChild(document.createElement('div'));
  Object.assign(disc.style, {
    position: 'fixed',
    zIndex: '100000',
    left: `${click.clientX - radius}px`,
    top: `${click.clientY - radius}px`,
    padding: `${radius}px`,
    borderRadius: '50%',
    touchAction: 'manipulation',
  });
  // Otherwise it would take the focus.
  disc.onmousedown = (second) => second.preventDefault();
  // An animation starts with the next frame, so the time that a screen takes to draw is not counted.
  disc.animate(null, ms).onfinish = () => disc.remove();
  return true;
}
