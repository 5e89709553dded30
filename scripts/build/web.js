import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { npm } from '../project.js';
import { output } from './output.js';

const COMPRESSIBLE = /\.(html|js|css|svg|json|webmanifest|txt|ttf)$/;

async function precompress(file) {
  const bytes = await readFile(file);
  await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes));
  await writeFile(`${file}.gz`, await promisify(gzip)(bytes, { level: 9 }));
}

export const web = output({
  name: 'web',
  doing: 'Building the web app',
  inputs: ['app'],
  async build(folder) {
    await npm(['run', '-s', 'build:web', '-w', 'app'], {
      env: { ...process.env, NODE_ENV: 'production' },
    });
    const names = await readdir(folder, { recursive: true });
    const files = names.filter(name => COMPRESSIBLE.test(name)).map(name => join(folder, name));
    await Promise.all(files.map(precompress));
  },
});
