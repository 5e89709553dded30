import type { FieldSpec } from '../../forms/field-spec';
import type { Draft } from '../../hooks/use-record-form';

export interface InputProps {
  spec: FieldSpec;
  path: string;
  value: unknown;
  frame: { label: string; hint?: string; error?: string };
  draft: Draft;
  onChange(value: unknown): void;
}

export const isLocked = ({ spec, draft }: InputProps): boolean => !!spec.fixed && !draft.isNew;

/** A field that holds one thing or several, as a list. */
export const listIn = (value: unknown): string[] => [value ?? []].flat() as string[];

export function movedTo<T>(list: T[], item: T, place: number): T[] {
  const others = list.filter(other => other !== item);
  return [...others.slice(0, place), item, ...others.slice(place)];
}

export function toggled<T>(list: T[], item: T): T[] {
  return list.includes(item) ? list.filter(other => other !== item) : [...list, item];
}
