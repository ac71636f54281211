import { decodeHTMLStrict } from 'entities';
import MarkdownIt from 'markdown-it';
import { containsTag, htmlToMarkdown } from './html-to-markdown';

const LINK_OR_SPAN = /\]\(|`|~~|(?<![^\s(])__?[^\s_]/;
const HAS_MARKDOWN = new RegExp(
  [
    String.raw`\*\*|\\[!-/:-@[-\x60{-~]|\]\(https?:`,
    String.raw`(?<![^\s(])(?:\*[^\s*][^*\n]*\*|__?[^\s_][^_\n]*(?<!\s)_(?![a-z\d]))`,
    String.raw`^[ \t]*(?:#{1,6} |[-*+·●▪◦][ \t]+\S|[-=_]{3,}[ \t]*$|\|[ :]*--)`,
  ].join('|'),
  'm',
);

const NEEDS_CLEANING = /[*\\_`~\]\t\u00a0]| {2}./;
const STARS_BETWEEN_WORDS =
  /\*(?<=(?:[:,.!?)]|[a-z]{2})\*)\*+(?=[a-z]{3}|[A-Z\d$])|\*(?<=[A-Z]{3}\*)\*+(?=[a-z]{3})/g;
const STARS = /(?:\\?\*){2,}|\*(?<![\\\d\s]\*)|\*(?<!\\\*)(?![\d\s])/g;

const BULLET = /^(?:[•·●▪◦■➢✓]\s*|[-*+o§]\s+)+/;
const LONGEST_HEADING = 60;
/** These head a section even where the export lost their bold. */
const SECTION_NAME =
  /^(?:(?:[\w&/]+ ){0,3}(?:qualifications|requirements|responsibilities|duties|functions|summary|description|overview)|(?:required |preferred )?(?:skills|education|experience)|benefits|about us)$/i;
const ONLY_HASHTAGS = /^(?:#[\w-]+ ?)+$/;

// Indentation in a posting is never code, and "[1]: see below" is never a link. Tables are read by the row.
const RULES_OFF = ['code', 'reference', 'table'];
const inlineParser = new MarkdownIt().disable(RULES_OFF);
const blockParser = new MarkdownIt().disable([...RULES_OFF, 'inline']);

interface Line {
  text: string;
  /** `title` is a heading or a line in bold. */
  kind: 'text' | 'item' | 'title';
  startsBlock: boolean;
}

/** A link keeps its address, in brackets after its words. */
function withoutLinks(text: string): string {
  let plain = '';
  let address = '';
  for (const token of inlineParser.parseInline(text, {})[0]?.children ?? []) {
    if (token.type === 'link_open') address = String(token.attrGet('href') ?? '');
    const needsAddress =
      token.type === 'link_close' && /^https?:/.test(address) && !plain.endsWith(address);
    plain += needsAddress ? ` (${address})` : token.content;
  }
  return plain;
}

/**
 * Exports rarely close their emphasis where CommonMark asks ("**Shift:**Nights"), so stars are
 * dropped here and not by the parser. A star between numbers or on its own is kept.
 */
function withoutMarks(line: string): string {
  if (!NEEDS_CLEANING.test(line)) return line.trim();
  let text = line;
  if (text.includes('*')) {
    text = text.replace(STARS_BETWEEN_WORDS, ' ').replace(STARS, '');
  }
  if (LINK_OR_SPAN.test(text)) text = withoutLinks(text);
  else text = blockParser.utils.unescapeAll(text);
  return text.replace(/[\t\u00a0]\s*| \s+/g, ' ').trim();
}

/** A table's row is kept on one line. */
const withoutCells = (line: string) =>
  line.startsWith('|')
    ? line
        .split('|')
        .map((cell) => cell.trim())
        .filter(Boolean)
        .join(' – ')
    : line;

/** Job boards lose the line breaks around bold: "Join us.**Duties:*** Triage". */
const withLostBreaks = (markdown: string) =>
  markdown
    .replace(/ \*(?=[A-Z][A-Za-z ]{3,40}:\* *$)/gm, '\n\n*')
    .replace(/\*\*(?<=^\*\*[A-Z][A-Za-z /&]{5,40}[a-z]{2}\*\*)(?=[A-Z\d])/gm, '**\n')
    .replace(
      /\*\*(?<=[a-z)][.!]\*\*)(?=[A-Z])|\*\*(?<=[A-Za-z\d)]\*\*)(?=[A-Z][^*\n:]{1,40}:\*\*)/g,
      '\n\n**',
    )
    .replace(/\* (?<=[^\s*\\]\*\*\* |(?<![*\\])\*[A-Z][^*\n]{1,40}:\*\* )(?=[A-Z\d*])/g, '\n* ');

function linesOf(markdown: string): Line[] {
  const lines: Line[] = [];
  let marker = '';
  let previous = '';
  for (const token of blockParser.parse(withLostBreaks(markdown), {})) {
    if (token.type === 'list_item_open')
      marker = token.info ? `${token.info}${token.markup} ` : '• ';
    const isHeadingText = previous === 'heading_open';
    previous = token.type;
    if (token.content === '') continue;
    const sources = token.content.split('\n');
    sources.forEach((source, at) => {
      const plain = withoutMarks(withoutCells(source));
      const text = plain.replace(BULLET, '');
      if (text !== plain) marker = '• ';
      if (!/[\p{L}\d]/u.test(text) || ONLY_HASHTAGS.test(text)) return;
      const isTitle =
        (isHeadingText && at === sources.length - 1) ||
        /^\*\*(?!.*\*\* ?[^\s*:].*)/.test(source.trim().slice(0, 200));
      const kind = marker ? 'item' : isTitle ? 'title' : 'text';
      lines.push({ text: marker + text, kind, startsBlock: at === 0 });
      marker = '';
    });
  }
  return lines;
}

/** A heading names what follows it. "Shift: Nights" and "$5,000 bonus!" are only in bold. */
function isHeading({ text, kind }: Line, next?: Line): boolean {
  if (!next || kind === 'item' || text.length > LONGEST_HEADING) return false;
  if (text.endsWith(':') || SECTION_NAME.test(text)) return true;
  const introduces =
    kind === 'title' ? next.kind !== 'title' : next.kind === 'item' && text.split(' ').length <= 4;
  return introduces && !/[:\d$]|[.!?,;]$/.test(text);
}

function layOut(lines: Line[]): string {
  let text = '';
  let followsHeading = false;
  lines.forEach((line, at) => {
    const heading = isHeading(line, lines[at + 1]);
    const followsItem = lines[at - 1]?.kind === 'item';
    const isClose: boolean =
      !heading && (followsHeading || !line.startsBlock || (followsItem && line.kind === 'item'));
    if (at > 0) text += isClose ? '\n' : '\n\n';
    text += heading && !line.text.endsWith(':') ? `${line.text}:` : line.text;
    followsHeading = heading;
  });
  return text;
}

/** Text that passed through several systems was escaped by each: "&amp;amp;". */
const withoutEntities = (text: string) =>
  text.includes('&') ? decodeHTMLStrict(text.replace(/&(?:amp;)+/g, '&')) : text;

function convertOnce(source: string): string {
  const hasTags = containsTag(source);
  const text = withoutEntities(hasTags ? htmlToMarkdown(source) : source);
  // Entities may have hidden tags, which the next pass reads.
  if (!hasTags && (containsTag(text) || !HAS_MARKDOWN.test(text))) return text;
  return layOut(
    linesOf(text.replace(/\\{2,}(?=[!-/:-@[-`{-~])/g, '\\').replace(/^>(?= ?\d)/gm, '\\>')),
  );
}

/** Markup inside escaped markup takes a pass for each layer. */
const MOST_LAYERS = 5;

/**
 * Markdown, HTML, escaped HTML and entities as paragraphs, list items that start with "• " and
 * headings that end in a colon. Text without markup comes back as it is.
 */
export function toPlainText(description: string): string {
  let text = description.trim();
  for (let layer = 0; layer < MOST_LAYERS; layer++) {
    const plainer = convertOnce(text).trim();
    if (plainer === text) break;
    text = plainer;
  }
  return text;
}

/** A title or a name on one line, with its entities decoded. */
export const toPlainLine = (cell: string): string =>
  withoutEntities(cell).replace(/\s+/g, ' ').trim();
