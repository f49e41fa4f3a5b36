/** Takes an amount as the API and the database write it: `"86.40"`. */
export function toCents(amount: string): number {
  return Math.round(Number(amount) * 100);
}

export function fromCents(cents: number): string {
  return (cents / 100).toFixed(2);
}

/** Adds in whole cents, since floats drift: 10.10 + 20.20 falls short of 30.30. */
export function sumAmounts(amounts: readonly string[]): string {
  return fromCents(amounts.reduce((cents, amount) => cents + toCents(amount), 0));
}

export interface Money {
  amount: string;
  currency: string;
}

/** One sum a currency, leaving out those that come to nothing. */
export function sumByCurrency(sums: readonly Money[]): Money[] {
  const cents = new Map<string, number>();
  for (const { amount, currency } of sums) {
    cents.set(currency, (cents.get(currency) ?? 0) + toCents(amount));
  }
  return [...cents]
    .filter(([, total]) => total > 0)
    .map(([currency, total]) => ({ amount: fromCents(total), currency }));
}
