import { Tokenizer } from 'htmlparser2';

const INLINE_TAGS = 'a|span|font|u|i|em|small|sup|sub|img|td|th|wbr|code|o:p';
const BLOCK_TAGS =
  'p|div|ul|ol|dl|dt|dd|table|tr|hr|section|article|blockquote|pre|center|body|html';
const HIDDEN_TAGS = 'script|style|title|template|noscript|svg|iframe';
const TAG_NAME = `${INLINE_TAGS}|${BLOCK_TAGS}|${HIDDEN_TAGS}|br|li|b|strong|h[1-6]|head|tbody|thead|meta`;

/** What follows a "<" that opens a tag. Any other is text, as in "Ratio < 3" and "<see below>". */
const TAG = String.raw`(?:/?(?:${TAG_NAME})(?: ?/|\s+[\w-]+=[^<>]*|\s)?>|/[a-z][\w:-]*>|[a-z][\w:-]*\s+[\w:-]+=[^<>]*>|!--|!doctype)`;
const HAS_TAG = new RegExp(`<${TAG}`, 'i');
const LESS_THAN = new RegExp(`<(?!${TAG})`, 'gi');
const BLOCK = new RegExp(`^(?:${BLOCK_TAGS})$`);
const HIDDEN = new RegExp(`^(?:${HIDDEN_TAGS})$`);

export const containsTag = (text: string) => text.includes('<') && HAS_TAG.test(text);

/** Writes HTML's structure as Markdown. The tokenizer keeps no stack, so depth costs nothing. */
export function htmlToMarkdown(source: string): string {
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
