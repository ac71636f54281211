import { STATES, stateName, type StateCode } from './states';

const lettersOf = (text: string) => text.toLowerCase().replace(/[^a-z]/g, '');

const BY_SPELLING = new Map<string, StateCode>([
  ...STATES.flatMap((code): [string, StateCode][] => [
    [lettersOf(code), code],
    [lettersOf(stateName(code)), code],
  ]),
  ['virginislands', 'VI'],
]);

/** The state that a code or a full name stands for: "or", "Oregon", "N.Y.". */
export const readState = (text: string): StateCode | null =>
  BY_SPELLING.get(lettersOf(text)) ?? null;
