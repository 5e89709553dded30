import { test } from 'vitest';
import { kill } from '../kill';
import { malformed } from '../malformed';
import { runDrill } from '../support/drill';

// A drill throws when its rule is broken. `npm run drill` runs each at full size.
test.each([
  [kill.about, kill, 2],
  [malformed.about, malformed, 1500],
])(
  '%s',
  (_, drill, size) => runDrill(drill, { engine: 'embedded', size, seed: 1, say: () => undefined }),
  300_000,
);
