/**
 * Reads a number as people type it, with a decimal comma or point. Anything else is NaN,
 * which the form's schema then names beside the field.
 */
export function typedNumber(text: string): number {
  const plain = text.trim().replace(",", ".").replace(/^[−–]/, "-");
  return /^[+-]?(\d+\.?\d*|\.\d+)$/.test(plain) ? Number(plain) : Number.NaN;
}
