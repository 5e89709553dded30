import { fromRoot, report } from '../project.js';
import { withLock } from './lock.js';
import { packages } from './packages.js';

export { server } from './server.js';
export { web } from './web.js';

/** Installs the packages and builds `outputs`, each only if stale. A failure ends the process. */
export async function ensureBuilt(...outputs) {
  const steps = [packages, ...outputs];
  if (steps.every(step => step.isFresh())) return;
  try {
    await withLock(fromRoot('.cache/build.lock'), async () => {
      for (const step of steps) {
        if (step.isFresh()) continue;
        report(step.doing);
        await step.make();
      }
    });
  } catch (error) {
    report(error.message);
    process.exit(1);
  }
}
