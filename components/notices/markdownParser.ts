import { MarkdownIt } from 'react-native-markdown-display';

/** The fields of a markdown-it token that this module uses. */
interface Token {
  type: string;
  content: string;
  children: Token[] | null;
}

const OPENABLE_URL_PATTERN = /^(https:\/\/|mailto:|tel:)/i;
/** More than the two lines of a preview can show. */
const PREVIEW_SOURCE_LENGTH = 1_000;

// The renderer lays out images and hard breaks as blocks, which splits the paragraph or link around them.
const INLINE_TOKEN_TYPES: Record<string, string> = { image: 'image_description', hardbreak: 'softbreak' };

function listInlineTokens(blockTokens: Token[]): Token[] {
  return blockTokens.flatMap(({ children }) => children ?? []);
}

/** Leaves HTML as text and emits no `image` token, so that a notice can load nothing. */
export const markdownParser = MarkdownIt({ html: false, linkify: true });
markdownParser.core.ruler.push('replace_block_tokens', ({ tokens }: { tokens: Token[] }) => {
  for (const token of listInlineTokens(tokens)) token.type = INLINE_TOKEN_TYPES[token.type] ?? token.type;
});

export function isOpenableUrl(url: string): boolean {
  return OPENABLE_URL_PATTERN.test(url);
}

function getTokenText({ type, content }: Token): string {
  if (type === 'softbreak') return ' ';
  return type === 'image_description' ? '' : content;
}

/** The start of `markdown` as one line of plain text. */
export function getPreviewText(markdown: string): string {
  const blockTokens: Token[] = markdownParser.parse(markdown.trimStart().slice(0, PREVIEW_SOURCE_LENGTH), {});
  const blockTexts = blockTokens.map((token) => (token.children ?? [token]).map(getTokenText).join(''));
  return blockTexts.join(' ').replace(/\s+/g, ' ').trim();
}
