/** Lower case, without accents or apostrophes, so that `Women’s` and `womens` are one word. */
export function foldText(text: string): string {
  return text
    .toLowerCase()
    .replace(/['’‘`´]/g, '')
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/ß/g, 'ss');
}

export function wordsOf(text: string): string[] {
  return foldText(text).match(/[\p{L}\p{N}]+/gu) ?? [];
}

export function slugOf(text: string): string {
  return wordsOf(text).join('-');
}
