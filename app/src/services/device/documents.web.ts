import type { Documents } from './documents';
import { pickFiles } from './pick-images.web';

const DOWNLOAD_START_MS = 60_000;

export const documents: Documents = {
  pick: async accept => (await pickFiles(accept, 1))[0],
  save(download, content) {
    const href = URL.createObjectURL(content);
    Object.assign(document.createElement('a'), { href, download }).click();
    setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_START_MS);
  },
};
