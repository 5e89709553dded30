import { fieldOf, isHeader, type Field } from './columns';
import { Unreadable, type Findings, type Place } from './findings';
import { MOST_ROWS_ABOVE_HEADER } from './read-cells';

export type Columns = Map<Field, { index: number; heading: string }>;

// Spreadsheets keep a cell from running as a formula with a leading apostrophe, as our export does.
const FORMULA_GUARD = /^'(?=[-=+@＝＋－＠])/;
const INVISIBLE = /[\u200B\uFEFF]/g;

export class Row {
  constructor(
    readonly number: number,
    private readonly cells: readonly string[],
    private readonly columns: Columns,
    private readonly findings: Findings,
  ) {}

  has(field: Field): boolean {
    return this.columns.has(field);
  }

  place(field: Field): Place {
    return { row: this.number, column: this.columns.get(field)?.heading ?? '' };
  }

  /** Empty when the cell is, or the file has no such column. */
  text(field: Field): string {
    const cell = this.cells[this.columns.get(field)?.index ?? -1];
    if (!cell) return '';
    return cell
      .normalize()
      .replace(INVISIBLE, '')
      .replace(/\r\n?/g, '\n')
      .trim()
      .replace(FORMULA_GUARD, '');
  }

  line(field: Field): string {
    return this.text(field).replace(/\s+/g, ' ');
  }

  /** Undefined for an empty cell, and for one that `parse` refuses, which becomes an error. */
  read<T>(field: Field, parse: (text: string) => T): T | undefined {
    const text = this.line(field);
    try {
      return text ? parse(text) : undefined;
    } catch (error) {
      if (!(error instanceof Unreadable)) throw error;
      this.fail(field, error.message);
      return undefined;
    }
  }

  warn(field: Field, message: string): void {
    this.findings.warn(this.place(field), message);
  }

  fail(field: Field, message: string): void {
    this.findings.fail(this.place(field), message);
  }
}

function readHeader(cells: readonly string[], row: number): Columns {
  const columns: Columns = new Map();
  cells.forEach((heading, index) => {
    const field = fieldOf(heading);
    if (!field) return;
    const twin = columns.get(field);
    if (twin) {
      throw new Unreadable(`"${twin.heading}" and "${heading}" mean the same. Remove one column.`, {
        row,
        column: heading,
      });
    }
    columns.set(field, { index, heading });
  });
  if (!columns.has('price')) {
    throw new Unreadable('There is no Price column. Add one.', { row, column: 'Price' });
  }
  return columns;
}

/** The rows below the header, without empty ones or repeats of the header. */
export function readTable(cells: string[][], findings: Findings): Row[] {
  const headerIndex = cells.slice(0, MOST_ROWS_ABOVE_HEADER).findIndex(isHeader);
  const header = cells[headerIndex];
  if (!header) {
    throw new Unreadable(
      "No header row was found. The file needs the columns Title and Price, as in the shop's template or Shopify's product CSV.",
    );
  }
  const columns = readHeader(header, headerIndex + 1);
  const rows = cells.flatMap((row, index) => {
    const isBlank = row.every(cell => !cell.trim());
    if (index <= headerIndex || isBlank || header.every((cell, at) => cell === row[at])) return [];
    if (row.slice(header.length).some(Boolean)) {
      findings.fail(
        { row: index + 1, column: '' },
        'The row has more cells than the header. Put quotes around a cell that holds the separator.',
      );
    }
    return new Row(index + 1, row, columns, findings);
  });
  if (rows.length === 0) throw new Unreadable('The file has a header but no products.');
  return rows;
}
