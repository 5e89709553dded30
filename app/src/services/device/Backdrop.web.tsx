import type { ReactElement } from 'react';
import { colours } from '../../theme';

export function Backdrop(): ReactElement {
  return <div className="backdrop" style={{ backgroundColor: colours.scrim }} />;
}
