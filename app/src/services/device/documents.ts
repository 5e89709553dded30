import type { PickedFile } from './pick-images';

export interface Documents {
  /** `accept` lists file endings, such as `.csv`. Undefined when the user cancels. */
  pick(accept: string): Promise<PickedFile | undefined>;
  save(name: string, content: Blob): void;
}

/** Spreadsheets are handled in a browser; a phone has none of this. */
export const documents: Documents | null = null;
