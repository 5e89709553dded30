import { useWindowDimensions } from 'react-native';
import { breakpoints, columnWidths } from '../theme';

export interface WindowLayout {
  width: number;
  height: number;
  /** The window's width, up to that of the widest column. */
  contentWidth: number;
  isPhone: boolean;
  isWide: boolean;
  /** Columns of a product grid. */
  columns: number;
}

export function useLayout(): WindowLayout {
  const { width, height } = useWindowDimensions();
  const isPhone = width < breakpoints.medium;
  const isWide = width >= breakpoints.wide;
  const columns = isWide ? 4 : isPhone ? 2 : 3;
  return {
    width,
    height,
    contentWidth: Math.min(width, columnWidths.wide),
    isPhone,
    isWide,
    columns,
  };
}
