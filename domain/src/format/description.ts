export interface DescriptionLine {
  kind: 'heading' | 'item' | 'paragraph';
  /** Without a heading's colon or an item's bullet. */
  text: string;
  /** An empty line stands above it. */
  isSetApart: boolean;
}

const BULLET = '• ';
const LONGEST_HEADING = 71;

/** A description is plain text. Only a bullet and a short line that ends in a colon mean anything. */
export function descriptionLines(description: string): DescriptionLine[] {
  const lines = description.split('\n').map((line) => line.trim());
  return lines.flatMap((text, at): DescriptionLine | [] => {
    if (text === '') return [];
    const isSetApart = lines[at - 1] === '';
    if (text.startsWith(BULLET))
      return { kind: 'item', text: text.slice(BULLET.length), isSetApart };
    const isHeading = text.length > 1 && text.length <= LONGEST_HEADING && text.endsWith(':');
    return isHeading
      ? { kind: 'heading', text: text.slice(0, -1), isSetApart }
      : { kind: 'paragraph', text, isSetApart };
  });
}
