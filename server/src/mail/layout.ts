import { escapeUTF8 as escape } from 'entities';

/** A string is a paragraph. All of it is text: nothing here is read as markup. */
export type MailBlock =
  | string
  | { rows: [label: string, value: string][] }
  | { link: string; label: string }
  | { code: string };

export interface MailContent {
  subject: string;
  blocks: MailBlock[];
}

const PAGE = 'max-width:32em;margin:auto;padding:24px;font:16px/1.5 sans-serif;color:#1D1F23';
const BUTTON =
  'display:inline-block;padding:14px 24px;border-radius:16px;background:#1D1F23;color:#EFE9E3;text-decoration:none';

function blockAsText(block: MailBlock): string {
  if (typeof block === 'string') return block;
  if ('code' in block) return block.code;
  if ('link' in block) return `${block.label}:\n${block.link}`;
  return block.rows.map(([label, value]) => `${label}: ${value}`).join('\n');
}

function blockAsHtml(block: MailBlock): string {
  if (typeof block === 'string') return `<p>${escape(block).replaceAll('\n', '<br>')}</p>`;
  if ('code' in block) return `<h1 style="letter-spacing:4px">\n${escape(block.code)}\n</h1>`;
  if ('link' in block) {
    return `<p><a style="${BUTTON}" href="${escape(block.link)}">${escape(block.label)}</a></p>`;
  }
  const rows = block.rows.map(
    ([label, value]) => `<tr><td>${escape(label)}</td><td align="right">${escape(value)}</td></tr>`,
  );
  return `<table width="100%">\n${rows.join('\n')}\n</table>`;
}

export function layOutMail(blocks: MailBlock[], shopName: string): { text: string; html: string } {
  const body = blocks.map(blockAsHtml).join('\n');
  return {
    text: `${[...blocks, shopName].map(blockAsText).join('\n\n')}\n`,
    html: `<div style="${PAGE}">\n<h2>${escape(shopName)}</h2>\n${body}\n</div>\n`,
  };
}
