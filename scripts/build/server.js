import { readJson, ROOT } from '../project.js';
import { output } from './output.js';

/** lodash has no export map, so Node finds its modules only by their full file names. */
const lodashFileNames = {
  name: 'lodash-file-names',
  setup: build =>
    build.onResolve({ filter: /^lodash\/\w+$/ }, ({ path }) => ({
      path: `${path}.js`,
      external: true,
    })),
};

export const server = output({
  name: 'server',
  doing: 'Building the server',
  inputs: ['server/src'],
  async build(outdir) {
    const esbuild = await import('esbuild');
    await esbuild.build({
      absWorkingDir: ROOT,
      entryPoints: { main: 'server/src/cli/main.ts', gateway: 'server/src/payments/index.ts' },
      // Chunks stay beside the entry, so that each finds the web app at ../web.
      outdir,
      tsconfig: 'server/tsconfig.json',
      bundle: true,
      splitting: true,
      platform: 'node',
      format: 'esm',
      target: 'node20.19',
      banner: { js: '#!/usr/bin/env node' },
      external: Object.keys(readJson('package.json').dependencies),
      plugins: [lodashFileNames],
      logLevel: 'warning',
    });
    await esbuild.stop();
  },
});
