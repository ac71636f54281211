import { hostOf } from '@hjs/domain/links';
import { find } from 'linkifyjs';

const MEETING_HOST = /(^|\.)(zoom|zoomgov|teams|meet|webex|gotomeeting|whereby|doxy)\./i;

/** Without a scheme or a path, "St.Mary.health" or "4.West" is more likely a place. */
const SURELY_A_LINK = /^(https?:\/\/|www\.)|\/.|\.(com|org|net|edu|gov|us)$/i;

const LONGEST_PLACE = 80;

/**
 * Reads an interview's place, which may be a whole pasted invitation: the one link to open, and a
 * short text in which each link is only its host.
 */
export function readPlace(where: string) {
  const links = find(where, 'url', { defaultProtocol: 'https' }).flatMap(({ href, value }) => {
    const host = hostOf(href);
    return host && SURELY_A_LINK.test(value) ? { href, value, host } : [];
  });
  const link = links.find(({ host }) => MEETING_HOST.test(host)) ?? links[0];
  const text = links
    .reduce((rest, { value, host }) => rest.replace(value, host), where)
    .replace(/\s+/g, ' ');
  const characters = Array.from(text);
  const isLong = characters.length > LONGEST_PLACE;
  return { link, text: isLong ? `${characters.slice(0, LONGEST_PLACE).join('')}…` : text };
}
