/** Text outside any Text, which a browser shows and a phone reports as an error. */
export function looseText(node): string[] {
  if (typeof node === "string") return [node];
  if (!node || node.type === "Text") return [];
  return (Array.isArray(node) ? node : (node.children ?? [])).flatMap(looseText);
}
