import { isUtf8 } from 'node:buffer';
import { Readable } from 'node:stream';
import { setImmediate as yieldToRequests } from 'node:timers/promises';
import { CsvError, parse, type Options } from 'csv-parse';
import { parse as parseAtOnce } from 'csv-parse/sync';
import { readSheet } from 'read-excel-file/node';
import { isHeader } from './columns';
import { Unreadable } from './findings';

export const MOST_FILE_BYTES = 200 * 1024 * 1024;
export const MOST_ROWS_ABOVE_HEADER = 30;

const CHUNK_BYTES = 128 * 1024;
const ZIP_SIGNATURE = Buffer.from('PK\x03\x04');
const CSV: Options = {
  bom: true,
  trim: true,
  relax_column_count: true,
  record_delimiter: ['\r\n', '\n', '\r'],
};

/** The separator is the one under which the first rows hold a header. */
function findDelimiter(bytes: Buffer): string {
  const start = bytes.subarray(0, CHUNK_BYTES);
  const lenient = { ...CSV, to: MOST_ROWS_ABOVE_HEADER, skip_records_with_error: true };
  const fits = (delimiter: string): boolean =>
    parseAtOnce(start, { ...lenient, delimiter }).some(isHeader);
  return [',', ';', '\t', '|'].find(fits) ?? ',';
}

async function* inChunks(bytes: Buffer): AsyncGenerator<Buffer> {
  for (let start = 0; start < bytes.length; start += CHUNK_BYTES) {
    yield bytes.subarray(start, start + CHUNK_BYTES);
    await yieldToRequests();
  }
}

async function readCsv(bytes: Buffer): Promise<string[][]> {
  if (!isUtf8(bytes) || bytes.includes(0)) {
    throw new Unreadable('The file is not UTF-8 text. Save it again as "CSV UTF-8" or as XLSX.');
  }
  const parser = parse({ ...CSV, delimiter: findDelimiter(bytes) });
  try {
    return await Readable.from(inChunks(bytes)).pipe(parser).toArray();
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new Unreadable(
      'A quotation mark is out of place or never closed. Put the whole cell in quotes and double the ones inside it.',
      { row: parser.info.records + 1, column: '' },
    );
  }
}

async function readXlsx(bytes: Buffer): Promise<string[][]> {
  const rows = await readSheet(bytes).catch(() => {
    throw new Unreadable('The file is not a readable XLSX workbook. Save it as XLSX or CSV UTF-8.');
  });
  return rows.map((cells, index) =>
    cells.map(cell => {
      if (!(cell instanceof Date)) return String(cell ?? '');
      throw new Unreadable(
        'A cell holds a date, which a spreadsheet makes of sizes such as 4-6. Format the column as text and type it again.',
        { row: index + 1, column: '' },
      );
    }),
  );
}

/** The cells of a CSV file or of a workbook's first sheet, empty rows included. */
export async function readCells(bytes: Buffer): Promise<string[][]> {
  if (bytes.length > MOST_FILE_BYTES) {
    throw new Unreadable('The file is larger than 200 MB. Split it and import the parts.');
  }
  return bytes.subarray(0, 4).equals(ZIP_SIGNATURE) ? readXlsx(bytes) : readCsv(bytes);
}
