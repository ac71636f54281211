import type { View } from 'react-native';

/** For a row that has never been on screen. */
const USUAL_HEIGHT = 100;

/**
 * A covered screen is `display: none`, where every row measures 0. FlashList would learn that as
 * the height of rows to come, and then leave out the last one. So a row keeps the height it had.
 */
export function measuredRow(row: View) {
  const element = row as unknown as HTMLElement;
  let height = USUAL_HEIGHT;
  return {
    get clientWidth() {
      return element.clientWidth;
    },
    get clientHeight() {
      if (element.clientWidth > 0) height = element.clientHeight;
      return height;
    },
  };
}
