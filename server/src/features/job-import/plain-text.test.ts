import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { toPlainLine, toPlainText } from './plain-text';

const READABLE = 'Join our unit.\n\nRequirements:\n• BLS\n• 13-week stay';

describe('toPlainText', () => {
  it.each([
    ['Markdown', 'Join our unit.\n\n## Requirements\n\n* BLS\n* 13\\-week stay'],
    ['doubled escapes', 'Join our unit.  \n\n\n**Requirements**\n\n* BLS\n\n\t+ 13\\\\-week stay'],
    ['an underlined heading', 'Join our unit.\n\nRequirements\n---\n- BLS\n- 13-week stay'],
    [
      'a bare section name',
      'Join our unit.\n\n\\#jobs \\#LI-1\n\nRequirements\n\n* BLS\n* 13-week stay',
    ],
    ['lost line breaks', 'Join our unit.**Requirements:*** BLS\n* 13\\-week stay'],
    [
      'HTML',
      '<p class="a">Join our\n  unit.</p><h3>Requirements</h3><ul><li><p>BLS</p><li>13&#45;week stay</ul>',
    ],
    [
      'escaped HTML',
      '&lt;p&gt;Join our unit.&lt;/p&gt;&lt;b&gt;Requirements&lt;/b&gt;&lt;li&gt;BLS&lt;li&gt;13-week&amp;nbsp;stay',
    ],
    ['Windows line ends', 'Join our unit.\r\n\r\n**Requirements:**\r\n* BLS\r\n* 13-week stay\r\n'],
  ])('reads %s', (_, source) => {
    expect(toPlainText(source)).toBe(READABLE);
  });

  it.each([
    ['**Shift:**Nights', 'Shift: Nights'],
    ['**Unit:** ICU**Shift:** Days', 'Unit: ICU\n\nShift: Days'],
    ['**$5,000 bonus**\n\nApply *today*, _please_', '$5,000 bonus\n\nApply today, please'],
    ['**Steps**\n1. Apply\n2. Meet us', 'Steps:\n1. Apply\n2. Meet us'],
    ['See [our team](https://example.org/team).', 'See our team (https://example.org/team).'],
    ['**Pay**\n\n| Shift | Rate |\n|---|---|\n| Night | $50 |', 'Pay:\nShift – Rate\nNight – $50'],
    ['<table><tr><td>Night</td><td>$50</td></tr></table>', 'Night $50'],
    ['<p>Ratio < 3 patients, <see below></p>', 'Ratio < 3 patients, <see below>'],
    ['**Needs:**\n\n> 2 years, 3 * 12 or 4*10', 'Needs:\n> 2 years, 3 * 12 or 4*10'],
    ['<p>Hello</p><script>alert("<p>1</p>")</script><style>p{}</style><!-- x -->', 'Hello'],
    ['&lt;script&gt;alert(1)&lt;/script&gt;Hello', 'Hello'],
    ['One\\\\<br\\\\>Two', 'One\nTwo'],
    ['"\n\n**Schedule:** 10\\-hour shifts', 'Schedule: 10-hour shifts'],
  ])('turns %j into %j', (source, text) => {
    expect(toPlainText(source)).toBe(text);
  });

  it.each([
    READABLE,
    'Ratio < 3 and pay > $40.\n\n\n  Ask for L&D; write to <jobs@example.org>.',
    'A bonus* is paid.\n*After 90 days\n1. Call #5\n2. Open my_file_name',
  ])('leaves %j as it is', (text) => {
    expect(toPlainText(text)).toBe(text);
  });

  it.each(['<b>', '<ul><li>', '* ', '> ', '**a ', '[a](', '[', '&amp;', '\\', '_a ', '<p a='])(
    'keeps the words around five thousand of %j',
    (mark) => {
      const text = toPlainText(`**Before**\n\n${mark.repeat(5000)}\n\nafter`);
      expect(text).toMatch(/^Before/);
      expect(text).toMatch(/after$/);
    },
  );

  it('gives text that converts to itself', () => {
    const piece = fc.constantFrom(
      ...String.raw`** * _ # \ \\ - + 1. : < > [ ]( ) | & ; &amp; &lt; &gt; <p> </p> <li> <b> <br> <script> </script> === • RN Nights`.split(
        ' ',
      ),
      ...[' ', ' ', '\n', '\n\n', '\t', '`'],
    );
    fc.assert(
      fc.property(fc.array(fc.oneof(piece, piece, fc.string()), { size: 'medium' }), (pieces) => {
        const text = toPlainText(pieces.join(''));
        expect(toPlainText(text)).toBe(text);
      }),
      { numRuns: 500 },
    );
  });
});

it('puts a title on one line, with its entities decoded', () => {
  expect(toPlainLine(' Labor &amp;amp; Delivery\nat St. Anne&#39;s, R&D ')).toBe(
    "Labor & Delivery at St. Anne's, R&D",
  );
});
