import { decodeHTMLStrict } from 'entities';
import { Tokenizer } from 'htmlparser2';
import MarkdownIt from 'markdown-it';

const INLINE_TAGS = 'a|span|font|u|i|em|small|sup|sub|img|td|th|wbr|code|o:p';
const BLOCK_TAGS =
  'p|div|ul|ol|dl|dt|dd|table|tr|hr|section|article|blockquote|pre|center|body|html';
const HIDDEN_TAGS = 'script|style|title|template|noscript|svg|iframe';
const TAG_NAME = `${INLINE_TAGS}|${BLOCK_TAGS}|${HIDDEN_TAGS}|br|li|b|strong|h[1-6]|head|tbody|thead|meta`;

/** What follows a "<" that opens a tag. Any other is text, as in "Ratio < 3" and "<see below>". */
const TAG = String.raw`(?:/?(?:${TAG_NAME})(?: ?/|\s[\w-]+(?:=|\s*$)[^<>]*|\s)?>|/[a-z][\w:-]*>|[a-z][\w:-]*\s+[\w:-]+=[^<>]*>|!--|!doctype)`;
const HAS_TAG = new RegExp(`<${TAG}`, 'i');
const LESS_THAN = new RegExp(`<(?!${TAG})`, 'gi');
const BLOCK = new RegExp(`^(?:${BLOCK_TAGS})$`);
const HIDDEN = new RegExp(`^(?:${HIDDEN_TAGS})$`);

const LINK_OR_SPAN = /\]\(|`|~~|(?<![^\s(])__?[^\s_]/;
const HAS_MARKDOWN = new RegExp(
  [
    String.raw`\*\*|\\[!-/:-@[-\x60{-~]|\]\(https?:`,
    String.raw`(?<![^\s(])(?:\*[^\s*][^*\n]*\*|__?[^\s_][^_\n]*(?<!\s)_(?![a-z\d]))`,
    String.raw`^[ \t]*(?:#{1,6} |[-*+·●▪◦][ \t]+\S|[-=_]{3,}[ \t]*$|\|[ :]*--)`,
  ].join('|'),
  'm',
);

const BULLET = /^(?:[•·●▪◦■➢✓]\s*|[-*+o§]\s+)+/;
const LONGEST_HEADING = 60;

// Indentation in a posting is never code, and "[1]: see below" is never a link.
const RULES_OFF = ['code', 'reference'];
const inlineParser = new MarkdownIt().disable(RULES_OFF);
const blockParser = new MarkdownIt().disable([...RULES_OFF, 'inline']);

/** Writes HTML's structure as Markdown. The tokenizer keeps no stack, so depth costs nothing. */
function htmlToMarkdown(source: string): string {
  const html = source.replace(LESS_THAN, '&lt;');
  let markdown = '';
  let hiddenBy: string | null = null;
  let isInBlock = false;

  const write = (text: string) => {
    if (!hiddenBy) markdown += text;
  };
  const onTag = (isOpening: boolean) => (start: number, end: number) => {
    const name = html.slice(start, end).toLowerCase();
    if (HIDDEN.test(name) && (hiddenBy ?? name) === name) hiddenBy = isOpening ? name : null;
    else if (name === 'br') write('\n');
    else if (name === 'b' || name === 'strong') write('**');
    else if (name === 'td' || name === 'th') write(' ');
    else if (name === 'li' || /^h\d$/.test(name) || BLOCK.test(name)) {
      const mark = name === 'li' ? '• ' : BLOCK.test(name) ? '' : '# ';
      write(`\n\n${isOpening ? mark : ''}`);
      isInBlock = isOpening;
    }
  };
  const ignore = () => undefined;
  const tokenizer = new Tokenizer(
    { decodeEntities: false },
    {
      ontext(start, end) {
        const text = html.slice(start, end);
        write(isInBlock ? text.replace(/\s+/g, ' ') : text);
      },
      onopentagname: onTag(true),
      onclosetag: onTag(false),
      onattribdata: ignore,
      onattribend: ignore,
      onattribentity: ignore,
      onattribname: ignore,
      oncdata: ignore,
      oncomment: ignore,
      ondeclaration: ignore,
      onend: ignore,
      onopentagend: ignore,
      onprocessinginstruction: ignore,
      onselfclosingtag: ignore,
      ontextentity: ignore,
    },
  );
  tokenizer.write(html);
  tokenizer.end();
  return markdown;
}

interface Line {
  text: string;
  /** `title` is a heading or a line in bold. */
  kind: 'text' | 'item' | 'title';
  startsBlock: boolean;
}

function withoutLinks(text: string): string {
  const tokens = inlineParser.parseInline(text, {})[0]?.children ?? [];
  return tokens.map(({ content }) => content).join('');
}

/**
 * Exports rarely close their emphasis where CommonMark asks ("**Shift:**Nights"), so stars are
 * dropped here and not by the parser. A star between numbers or on its own is kept.
 */
function withoutMarks(line: string): string {
  let text = line;
  if (text.includes('*')) {
    text = text
      .replace(/(?<=[:,.!?)])\*{2,}(?=[\p{L}\d$])/gu, ' ')
      .replace(/(?:\\?\*){2,}|(?<![\\\d\s])\*|(?<!\\)\*(?![\d\s])|^\*(?=\d)/g, '');
  }
  if (LINK_OR_SPAN.test(text)) text = withoutLinks(text);
  else if (text.includes('\\')) text = blockParser.utils.unescapeAll(text);
  return text.replace(/\s{2,}|[\t\u00a0]/g, ' ').trim();
}

/** Job boards lose the line breaks around bold: "Join us.**Duties:*** Triage". */
const withLostBreaks = (markdown: string) =>
  markdown
    .replace(
      /\*\*(?<=[a-z)][.!]\*\*)(?=[A-Z])|\*\*(?<=[a-z\d)]\*\*)(?=[A-Z][^*\n:]{1,40}:\*\*)/g,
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
    const sources = token.content.split('\n');
    sources.forEach((source, at) => {
      const plain = withoutMarks(source);
      const text = plain.replace(BULLET, '');
      if (text !== plain) marker = '• ';
      if (!/[\p{L}\d]/u.test(text)) return;
      const isTitle =
        (previous === 'heading_open' && at === sources.length - 1) ||
        /^\*\*(?!.*\*\* ?[^\s*:].*)/.test(source.trim().slice(0, 200));
      const kind = marker ? 'item' : isTitle ? 'title' : 'text';
      lines.push({ text: marker + text, kind, startsBlock: at === 0 });
      marker = '';
    });
    previous = token.type;
  }
  return lines;
}

/** A heading names what follows it. "Shift: Nights" and "$5,000 bonus!" are only in bold. */
function isHeading({ text, kind }: Line, next?: Line): boolean {
  if (!next || kind === 'item' || text.length > LONGEST_HEADING) return false;
  if (text.endsWith(':')) return true;
  const introduces = kind === 'title' ? next.kind !== 'title' : next.kind === 'item';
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
  const hasTags = HAS_TAG.test(source);
  const text = withoutEntities(hasTags ? htmlToMarkdown(source) : source);
  // Entities may have hidden tags, which the next pass reads.
  if (!hasTags && (HAS_TAG.test(text) || !HAS_MARKDOWN.test(text))) return text;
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
  let text = description;
  for (let layer = 0; layer < MOST_LAYERS; layer++) {
    const plainer = convertOnce(text);
    if (plainer === text) break;
    text = plainer;
  }
  return text.trim();
}

/** A title or a name on one line, with its entities decoded. */
export const toPlainLine = (cell: string): string =>
  withoutEntities(cell).replace(/\s+/g, ' ').trim();
