import type { PathConfig, ParamListBase } from '@react-navigation/native';
import type { ComponentType } from 'react';

export interface ScreenEntry {
  /** Other params travel in the query string, as text unless `parse` says otherwise. */
  link: string | PathConfig<ParamListBase> | { path: string; screens: Record<string, string> };
  load: () => Promise<ComponentType>;
  /** `docked` keeps the dock in view. Left out, the screen takes the whole window. */
  place?: 'docked' | 'modal';
  /** The tab that the dock marks, however the screen was reached. */
  tab?: 'Shop' | 'Staff';
  /** Keeps its code from being fetched ahead. */
  onDemand?: boolean;
  /** The number on its tab in the dock. */
  useCount?: () => number;
}

export type ScreenTable<Params> = Record<keyof Params, ScreenEntry>;
