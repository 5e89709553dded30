import { ensureBuilt, server, web } from './build/index.js';
import { fromRoot } from './project.js';

const serves = ['demo', 'serve'].includes(process.argv[2]);
await ensureBuilt(server, ...(serves ? [web] : []));

// npm runs scripts in the project's root. Paths are the caller's, and the default shop stays put.
if (['shop', 'start'].includes(process.env.npm_lifecycle_event)) {
  process.chdir(process.env.INIT_CWD ?? '.');
}
process.env.DATA_DIR ||= fromRoot('data');

// In this same process, so that signals and the exit code need no forwarding.
await import('../dist/server/main.js');
