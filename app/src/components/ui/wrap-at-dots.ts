import { PixelRatio } from 'react-native';

const DOT = ' · ';
const NO_BREAK = '\u00A0';

/** What still fits on one line of a narrow row, in characters of the usual size. */
const LONGEST_WHOLE_PART = 24;

/** Makes "Harbor General · San Antonio, TX" wrap after a dot rather than inside a short part. */
export function wrapAtDots(line: string) {
  if (!line.includes(DOT)) return line;
  const room = LONGEST_WHOLE_PART / PixelRatio.getFontScale();
  return line
    .split(DOT)
    .map((part) => (part.length <= room ? part.replaceAll(' ', NO_BREAK) : part))
    .join(`${NO_BREAK}· `);
}
