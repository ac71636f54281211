import { PixelRatio } from 'react-native';

import { wrapAtDots } from './wrap-at-dots';

const pieces = (line: string, fontScale: number) => {
  jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(fontScale);
  return wrapAtDots(line)
    .split(' ')
    .map((piece) => piece.replaceAll('\u00A0', ' '));
};

const PLACE = 'Kestrel Hill Regional Hospital · San Antonio, TX';

it('keeps a short part whole, and starts no line with a dot', () => {
  expect(pieces(PLACE, 1)).toEqual([
    'Kestrel',
    'Hill',
    'Regional',
    'Hospital ·',
    'San Antonio, TX',
  ]);
});

it('lets a part wrap once large text makes it wider than a row', () => {
  expect(pieces(PLACE, 2).slice(-3)).toEqual(['San', 'Antonio,', 'TX']);
});
