import { execFile } from 'node:child_process';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';

export const run = promisify(execFile);

export type Engine = 'embedded' | 'postgres';

export interface Trial {
  engine: Engine;
  /** Kills, requests or seconds: what the drill counts. */
  size: number;
  seed: number;
  say(line: string): void;
  /** Runs when the drill ends, however it ends, last first. */
  defer(cleanUp: () => unknown): void;
}

/** A drill passes by returning and fails by throwing. */
export interface Drill {
  about: string;
  engines: Engine[];
  size?: number;
  run(trial: Trial): Promise<void>;
}

export async function runDrill(
  drill: Pick<Drill, 'run'>,
  options: Omit<Trial, 'defer'>,
): Promise<void> {
  const cleanUps: (() => unknown)[] = [];
  try {
    await drill.run({ ...options, defer: cleanUp => cleanUps.unshift(cleanUp) });
  } finally {
    for (const cleanUp of cleanUps) await cleanUp();
  }
}

export async function until<T>(
  what: string,
  look: () => Promise<T> | T,
  seconds = 60,
): Promise<NonNullable<T>> {
  const deadline = Date.now() + seconds * 1000;
  while (Date.now() < deadline) {
    const seen = await look();
    if (seen) return seen;
    await sleep(50);
  }
  throw new Error(`Waited ${seconds} seconds in vain until ${what}.`);
}
