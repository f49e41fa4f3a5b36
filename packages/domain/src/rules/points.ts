/** Unlike `Math.round`, this takes −0.5 to −1, and never gives −0. */
export function roundHalfAway(value: number): number {
  return Math.sign(value) * Math.round(Math.abs(value)) + 0;
}

export function toTenths(points: number): number {
  return roundHalfAway(points * 10);
}

export function fromTenths(tenths: number): number {
  return tenths / 10 + 0;
}

/** Adds in whole tenths, since floats drift: 0.1 + 0.2 is not 0.3. */
export function sumPoints(points: readonly number[]): number {
  return fromTenths(points.reduce((tenths, value) => tenths + toTenths(value), 0));
}

/** To two decimals, or null over no matches. */
export function averageOf(total: number, matches: number): number | null {
  return matches === 0 ? null : roundHalfAway((toTenths(total) * 10) / matches) / 100;
}
