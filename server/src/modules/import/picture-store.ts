import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import pLimit from 'p-limit';
import { uploadPath, type MediaStore } from '../../media/media-store';
import { OperatorError } from '../../operator-error';
import { fileNameOf, type PictureRef } from './colourway-pictures';
import { WHOLE_FILE, type Findings } from './findings';

const AT_ONCE = 4;
const WEB_ADDRESS = /^https?:\/\//i;

export interface PictureSources {
  /** Files by their name in small letters. */
  files?: ReadonlyMap<string, () => Promise<Uint8Array>>;
  /** Given only when the operator has asked for downloads. */
  download?: (url: string) => Promise<Uint8Array>;
}

/** A sheet can only pick from this list, so no name in it reaches a file outside the folder. */
export async function filesIn(folder: string): Promise<PictureSources['files']> {
  const entries = await readdir(folder, { recursive: true, withFileTypes: true }).catch(() => {
    throw new OperatorError(`The picture folder ${folder} cannot be opened.`);
  });
  const files = entries.filter(entry => entry.isFile());
  return new Map(
    files.map(({ name, parentPath }) => [
      name.normalize().toLowerCase(),
      () => readFile(join(parentPath, name)),
    ]),
  );
}

interface Storing extends PictureSources {
  media: MediaStore;
  findings: Findings;
  dryRun: boolean;
  report(step: string): void;
}

/** Stores the pictures and gives each name its media path. One that cannot be had is a warning. */
export async function storePictures(
  refs: PictureRef[],
  storing: Storing,
): Promise<Map<string, string>> {
  const { files, download, media, findings, dryRun, report } = storing;
  const unique = [...new Map(refs.toReversed().map(ref => [ref.name, ref])).values()];
  const paths = new Map<string, string>();
  let skipped = 0;
  let done = 0;

  async function store({ name, row }: PictureRef): Promise<void> {
    const warn = (message: string): void =>
      row.warn(
        row.has('images') ? 'images' : 'productImage',
        `The picture "${fileNameOf(name)}" ${message}`,
      );
    const file = files?.get(fileNameOf(name).toLowerCase());
    const fetched = download && WEB_ADDRESS.test(name) ? () => download(name) : undefined;
    const load = file ?? (dryRun ? undefined : fetched);
    if (media.has(name)) paths.set(name, name);
    else if (load) {
      await load()
        .then(async bytes =>
          paths.set(name, dryRun ? uploadPath(bytes) : await media.saveUpload(bytes)),
        )
        .catch((error: NodeJS.ErrnoException) => {
          // A fault of our own disk is no reason to import without pictures.
          if (error.syscall === 'write' || error.code === 'ENOSPC') throw error;
          warn(`is left out: ${error.message}`);
        });
      if (++done % 100 === 0) report(`Stored ${done} of ${unique.length} pictures`);
    } else if (files && !fetched) warn('is not among the files, so it is left out.');
    else if (!fetched) skipped += 1;
  }

  await pLimit(AT_ONCE).map(unique, store);
  if (skipped > 0) {
    findings.warn(
      WHOLE_FILE,
      `${skipped} pictures are left out. Supply their files, or ask for web addresses to be downloaded.`,
    );
  }
  return paths;
}
