export interface TextSpan {
  text: string;
  bold: boolean;
  italic: boolean;
}

export interface TextBlock {
  kind: 'paragraph' | 'heading' | 'bullet';
  spans: TextSpan[];
}

const BLOCK_MARKS = [
  { kind: 'heading', mark: /^#{1,6} +/ },
  { kind: 'bullet', mark: /^[-•] +/ },
] as const;

const INLINE = /\\([\\*#•-])|\*\*(?=\S)((?:\\.|[^*\\])+)\*\*|\*(?=\S)((?:\\.|[^*\\])+)\*/g;

function parseSpans(line: string, style = { bold: false, italic: false }): TextSpan[] {
  const spans: TextSpan[] = [];
  let position = 0;
  for (const match of line.matchAll(INLINE)) {
    const [whole, escaped, bold, italic = ''] = match;
    spans.push({ ...style, text: line.slice(position, match.index) + (escaped ?? '') });
    if (!escaped) spans.push(...parseSpans(bold ?? italic, { bold: !!bold, italic: !bold }));
    position = match.index + whole.length;
  }
  spans.push({ ...style, text: line.slice(position) });
  return spans.filter(span => span.text);
}

/**
 * Descriptions and stories are plain text with four marks: `## heading`, `- bullet`, `**bold**` and
 * `*italic*`, one block a line. There is no HTML, so nothing an author types can run.
 */
export function parseRichText(source: string): TextBlock[] {
  return source
    .split('\n')
    .map(line => line.trim())
    .filter(Boolean)
    .map(line => {
      const block = BLOCK_MARKS.find(({ mark }) => mark.test(line));
      return {
        kind: block?.kind ?? 'paragraph',
        spans: parseSpans(block ? line.replace(block.mark, '') : line),
      };
    });
}

/** Keeps text literal when it is placed inside rich text. */
export function escapeRichText(text: string): string {
  return text.replace(/[\\*]|^#(?=#* )/g, '\\$&');
}

export function richTextToPlain(source: string): string {
  return parseRichText(source)
    .map(block => block.spans.map(span => span.text).join(''))
    .join('\n');
}
