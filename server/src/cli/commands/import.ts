import { resolve } from 'node:path';
import { GENDERS, type ImportFinding, type ImportReport } from '@shop/contract';
import { Command, Option } from 'commander';
import { report, regionOption } from '../context';
import { importTask, type ImportInput } from '../tasks/catalogue-tasks';
import { runTask } from '../tasks/run-task';

const MOST_WARNINGS_SHOWN = 20;

function describeFinding(kind: string, { row, column, message }: ImportFinding): string {
  const place = [row > 0 && `row ${row}`, column].filter(Boolean).join(', ');
  // A cell's text must not reach the terminal as a control sequence.
  return `${kind}${place && ` (${place})`}: ${message}`.replace(/\p{Cc}/gu, ' ');
}

function summarise(
  result: ImportReport,
  { dryRun, publish }: Pick<ImportInput, 'dryRun' | 'publish'>,
): string {
  const { products, variants, created, updated, unchanged, drafts, warnings, errors } = result;
  const shown = dryRun ? warnings : warnings.slice(0, MOST_WARNINGS_SHOWN);
  const lines = [
    ...shown.map(warning => describeFinding('Warning', warning)),
    shown.length < warnings.length &&
      `${warnings.length - shown.length} more warnings; --dry-run or --json lists them all.`,
    ...errors.map(error => describeFinding('Error', error)),
    errors.length === 0 &&
      `${products} products, ${variants} variants: ${created} created, ${updated} updated, ${unchanged} unchanged.`,
    drafts > 0 && `${drafts} are drafts.${publish ? '' : ' Add --publish to put them on sale.'}`,
    (dryRun || errors.length > 0) && 'Nothing was changed.',
  ];
  return lines.filter(Boolean).join('\n');
}

export const importCommand = new Command('import')
  .description("load a catalogue: Shopify's product CSV, or the shop's own sheet as CSV or XLSX")
  .argument('<file>', 'the CSV or XLSX file')
  .addOption(regionOption())
  .option('--images <dir>', 'a folder in which pictures are found by file name')
  .option('--download-images', 'fetch pictures that the file gives as web addresses', false)
  .addOption(new Option('--gender <gender>', 'for products that state none').choices(GENDERS))
  .option(
    '--publish',
    'put the products on sale, except those that the file marks as drafts',
    false,
  )
  .option('--stock', 'apply the stock counts to existing variants too', false)
  .option('--dry-run', 'list every problem and change nothing', false)
  .option('--json', 'print the report as JSON', false)
  .action(
    async (
      file: string,
      { json, images, ...options }: Omit<ImportInput, 'file'> & { json: boolean },
    ) => {
      report(`Reading ${file}`);
      const result = await runTask(importTask, {
        ...options,
        file: resolve(file),
        images: images && resolve(images),
      });
      process.stdout.write(`${json ? JSON.stringify(result) : summarise(result, options)}\n`);
      if (result.errors.length > 0) process.exitCode = 1;
    },
  );
