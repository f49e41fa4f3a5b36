export type Path = (string | number)[];

export function withValueAt(whole, [key, ...rest]: Path, value: unknown) {
  if (key === undefined) return value;
  const copy = typeof key === "number" ? [...(whole ?? [])] : { ...whole };
  copy[key] = withValueAt(copy[key], rest, value);
  return copy;
}
