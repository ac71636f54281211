import type { Response } from 'express';

/** No stored text holds a NUL, so this cannot be mistaken for a value. */
const PLACEHOLDER = '\u0000';

/** The raw parts of the answer that is being serialized, in order. */
let collected: Buffer[] | null = null;

/**
 * Stands in an answer for a value that is already JSON, which is then sent as it is. Only the
 * router can use it: it has none of the value's fields. `JSON.rawJSON` takes only primitives.
 */
export const rawJson = (json: Buffer): unknown => ({
  toJSON(): unknown {
    if (!collected) return JSON.parse(json.toString());
    collected.push(json);
    return PLACEHOLDER;
  },
});

export function sendJson(res: Response, answer: unknown) {
  const parts: Buffer[] = (collected = []);
  let text: string;
  try {
    text = JSON.stringify(answer);
  } finally {
    collected = null;
  }
  res.setHeader('Content-Type', 'application/json; charset=utf-8');
  if (parts.length === 0) return res.send(text);
  const pieces = text.split(JSON.stringify(PLACEHOLDER));
  return res.send(
    Buffer.concat(pieces.flatMap((piece, at) => [Buffer.from(piece), ...parts.slice(at, at + 1)])),
  );
}
