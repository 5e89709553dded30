import type { RecordKind, Region, ShopInfo } from '@shop/contract';
import type { StaffWords } from '../../../translations/staff';

export type Values = Record<string, unknown>;
export type FieldName = keyof StaffWords['fields'];

export type TypedKind =
  | 'line'
  | 'prose'
  | 'email'
  | 'count'
  | 'money'
  | 'percent'
  | 'coordinate'
  | 'start'
  | 'end'
  | 'words'
  | 'trail';

export interface FieldSpec {
  /** Its key in the wording and, unless `path` is given, in the values. */
  name: FieldName;
  type:
    | TypedKind
    | 'heading'
    | 'switch'
    | 'choice'
    | 'choices'
    | 'picture'
    | 'pictures'
    | 'record'
    | 'records'
    | 'stock'
    | 'section'
    | 'group';
  path?: string;
  /** May be left empty, which is sent as null. */
  nullable?: boolean;
  /** Set once, when the record is added. */
  fixed?: boolean;
  shown?(values: Values): boolean;
  options?: readonly string[] | ((shop: ShopInfo) => string[]);
  /** The kind of record that it refers to. */
  of?: RecordKind;
  /** The fields of a section, or of each entry of a group. */
  fields?: FieldSpec[];
  /** A new entry of a group, or a section that has just been switched on. */
  blank?(last?: Values): Values;
}

export interface RecordForm {
  fields: FieldSpec[];
  blank(start: { now: string; region: Region }): Values;
  /** Fills in what follows from the rest, before the values are checked. */
  complete?(values: Values): Values;
  previewed?: boolean;
}

export function field(
  name: FieldName,
  type: FieldSpec['type'] = 'line',
  more?: Partial<FieldSpec>,
): FieldSpec {
  return { name, type, ...more };
}

export const NULLABLE = { nullable: true };
