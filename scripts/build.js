import { ensureBuilt, server, web } from './build/index.js';

await ensureBuilt(server, web);
