import { escapeRichText } from '@shop/contract';
import { Parser } from 'htmlparser2';

const LOOKS_LIKE_HTML = /<\/?[a-z][^<>]*>|&#?\w+;/i;
const HIDDEN = /^(script|style|iframe|noscript|template|svg|object|head)$/;
const BLOCK = /^(p|div|br|hr|ul|ol|li|h[1-6]|tr|table|blockquote|section|dd|dt)$/;
const MARKS: Record<string, string | undefined> = { b: '**', strong: '**', i: '*', em: '*' };

/** Keeps paragraphs, headings, bullets, bold and italic, and drops every other tag and all code. */
export function htmlToRichText(source: string): string {
  if (!LOOKS_LIKE_HTML.test(source)) return source;
  const lines: string[] = [];
  const marks: string[] = [];
  let runs: { mark: string; text: string }[] = [];
  let prefix = '';
  let hiddenDepth = 0;

  function endLine(): void {
    const line = runs
      .map(({ mark, text }) => escapeRichText(text).replace(/\S(?:.*\S)?/s, `${mark}$&${mark}`))
      .join('')
      .replace(/\s+/g, ' ')
      .trim();
    runs = [];
    if (!line) return;
    lines.push(prefix + line.replace(/^• ?/, prefix ? '' : '- '));
    prefix = '';
  }

  function addText(text: string): void {
    if (hiddenDepth > 0) return;
    const mark = marks[0] ?? '';
    const last = runs.at(-1);
    if (last?.mark === mark) last.text += text;
    else runs.push({ mark, text });
  }

  new Parser({
    onopentagname(tag) {
      if (HIDDEN.test(tag)) hiddenDepth += 1;
      if (BLOCK.test(tag)) endLine();
      if (tag === 'li') prefix = '- ';
      if (/^h[1-6]$/.test(tag)) prefix = '## ';
      if (tag === 'td' || tag === 'th') addText(' ');
      if (Object.hasOwn(MARKS, tag)) marks.push(MARKS[tag] ?? '');
    },
    ontext: addText,
    onclosetag(tag) {
      if (HIDDEN.test(tag)) hiddenDepth -= 1;
      if (BLOCK.test(tag)) endLine();
      if (/^(li|h[1-6])$/.test(tag)) prefix = '';
      if (Object.hasOwn(MARKS, tag)) marks.pop();
    },
  }).end(source);
  endLine();
  return lines.join('\n');
}
