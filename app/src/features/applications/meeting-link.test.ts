import { readPlace } from './meeting-link';

const INVITATION = `Pat is inviting you to a meeting. Help: https://support.example.com/join
Join at https://us02web.zoom.us/j/8123456789?pwd=${'x'.repeat(200)}.
Dial in: +1 555 010 0199, or write to pat@example.com`;

test.each([
  ['meet.google.com/abc-defg-hij', 'https://meet.google.com/abc-defg-hij'],
  ['(https://example.com/room).', 'https://example.com/room'],
  [INVITATION, `https://us02web.zoom.us/j/8123456789?pwd=${'x'.repeat(200)}`],
  ['St.Mary.health building, 4 West', undefined],
  ['Write to pat@example.com', undefined],
  ['ftp://example.com/room', undefined],
])('%#: the link of a place', (where, href) => {
  expect(readPlace(where).link?.href).toBe(href);
  expect(readPlace(where).text.length).toBeLessThan(82);
});

test('a link is shown as its host', () => {
  expect(readPlace('Room 4, or www.example.com/room?key=1').text).toBe('Room 4, or example.com');
});
