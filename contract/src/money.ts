export interface PricedLine {
  quantity: number;
  priceEur: number | null;
}

export interface Total {
  totalEur: number;
  unpricedCount: number;
}

/** Integer arithmetic on thousandths of a unit and on cents, rounded half up. */
function calculateLineCents(quantity: number, priceEur: number): number {
  const thousandthsOfCents = BigInt(Math.round(quantity * 1000)) * BigInt(Math.round(priceEur * 100));
  return Number((thousandthsOfCents + 500n) / 1000n);
}

export function calculateLineTotal(quantity: number, priceEur: number): number {
  return calculateLineCents(quantity, priceEur) / 100;
}

export function calculateTotal(lines: readonly PricedLine[]): Total {
  let totalCents = 0;
  let unpricedCount = 0;
  for (const { quantity, priceEur } of lines) {
    if (priceEur === null) unpricedCount += 1;
    else totalCents += calculateLineCents(quantity, priceEur);
  }
  return { totalEur: totalCents / 100, unpricedCount };
}
