import { minorPerUnit } from '@shop/contract';

/** Minor units of what was typed, with a point or a comma: nothing when blank, NaN when no amount. */
export function typedAmount(text: string, currency: string): number | undefined {
  const figure = text.trim().replace(',', '.');
  if (!figure) return undefined;
  return /^\d{1,9}(\.\d{0,2})?$/.test(figure)
    ? Math.round(Number(figure) * minorPerUnit(currency))
    : NaN;
}

export function amountText(minor: number | undefined, currency: string): string {
  return minor === undefined ? '' : String(minor / minorPerUnit(currency));
}
