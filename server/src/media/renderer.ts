import { spawn, type ChildProcess } from 'node:child_process';
import { createRequire } from 'node:module';
import type { ResizeOptions, WebpOptions } from 'sharp';

const IDLE_MS = 15_000;

const PROGRAM = `
  const sharp = require(process.argv[1]);
  sharp.cache(false);
  sharp.concurrency(1);
  // It outlives a signal to the whole group, and ends with its parent.
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => {});
  process.on('disconnect', () => process.exit());
  process.on('message', ({ id, original, resize, webp }) =>
    sharp(original).resize(resize).webp(webp).toBuffer().then(
      picture => process.send({ id, picture }),
      error => process.send({ id, error }),
    ),
  );`;

export interface Rendering {
  original: Buffer;
  resize: ResizeOptions;
  webp: WebpOptions;
}

type Outcome = { picture: Buffer } | { error: Error };

/**
 * Renders in a child process, which ends when idle. In the server itself, glibc kept the freed
 * bitmaps, hundreds of megabytes of them, and it can be told not to only as a process starts.
 */
class Renderer {
  private readonly child: ChildProcess;
  private readonly waiting = new Map<number, (outcome: Outcome) => void>();
  private readonly idle = setTimeout(() => this.endIfIdle(), IDLE_MS).unref();
  private lastId = 0;
  ended = false;

  constructor() {
    const library = createRequire(import.meta.url).resolve('sharp');
    this.child = spawn(process.execPath, ['-e', PROGRAM, library], {
      env: { ...process.env, MALLOC_MMAP_THRESHOLD_: String(1024 * 1024) },
      stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
      serialization: 'advanced',
    });
    this.child
      .on('message', (outcome: Outcome & { id: number }) => this.waiting.get(outcome.id)?.(outcome))
      .on('error', error => this.fail(error))
      .on('exit', () => this.fail(new Error('The picture renderer stopped.')))
      .unref();
  }

  async render(rendering: Rendering): Promise<Buffer> {
    const id = ++this.lastId;
    this.child.channel?.ref();
    const outcome = await new Promise<Outcome>(resolve => {
      this.waiting.set(id, resolve);
      this.child.send({ id, ...rendering });
    });
    this.waiting.delete(id);
    if (this.waiting.size === 0) this.child.channel?.unref();
    this.idle.refresh();
    if ('error' in outcome) throw outcome.error;
    return outcome.picture;
  }

  private endIfIdle(): void {
    if (this.waiting.size > 0) return;
    this.ended = true;
    this.child.kill('SIGKILL');
  }

  private fail(error: Error): void {
    this.ended = true;
    for (const settle of this.waiting.values()) settle({ error });
  }
}

let renderer: Renderer | undefined;

export function renderApart(rendering: Rendering): Promise<Buffer> {
  if (!renderer || renderer.ended) renderer = new Renderer();
  return renderer.render(rendering);
}
