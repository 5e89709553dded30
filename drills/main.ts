import { Argument, Command, Option } from 'commander';
import { backup } from './backup';
import { diskFull } from './disk-full';
import { gatewayHang } from './gateway-hang';
import { kill } from './kill';
import { malformed } from './malformed';
import { manyProcesses } from './many-processes';
import { postgresRestart } from './postgres-restart';
import { secondProcess } from './second-process';
import { smtpDown } from './smtp-down';
import { soak } from './soak';
import { runDrill, type Drill, type Engine } from './support/drill';
import { positive } from './support/options';

const drills: Record<string, Drill> = {
  kill,
  'postgres-restart': postgresRestart,
  'gateway-hang': gatewayHang,
  'smtp-down': smtpDown,
  'disk-full': diskFull,
  'second-process': secondProcess,
  'many-processes': manyProcesses,
  backup,
  malformed,
  soak,
};

interface Options {
  engine?: Engine;
  size?: number;
  seed: number;
}

async function runNamed(name: string, options: Options): Promise<void> {
  const drill = drills[name] as Drill;
  const engines = drill.engines.filter(engine => engine === (options.engine ?? engine));
  if (engines.length === 0) program.error(`${name} runs on ${drill.engines.join()} only.`);
  for (const engine of engines) {
    const say = (line: string): void => void process.stdout.write(`${name} (${engine}): ${line}\n`);
    await runDrill(drill, {
      engine,
      say,
      seed: options.seed,
      size: options.size ?? drill.size ?? 1,
    });
    say('passed');
  }
}

const list = Object.entries(drills).map(([name, { about }]) => `  ${name.padEnd(18)}${about}`);
const program = new Command('npm run drill --')
  .description('Breaks a scratch shop on purpose, and checks that nothing is lost.')
  .addArgument(new Argument('<name>').choices(Object.keys(drills)))
  .addOption(new Option('--engine <name>', 'only this one').choices(['embedded', 'postgres']))
  .option('--size <count>', 'kills, restarts, requests or seconds', positive)
  .option('--seed <number>', 'for the choices that the drill makes', positive, 1)
  .addHelpText('after', `\nDrills:\n${list.join('\n')}`)
  .showHelpAfterError()
  .action(runNamed);

// Leaving through `exit` stops any scratch cluster.
process.once('SIGINT', () => process.exit(1));
await program.parseAsync();
