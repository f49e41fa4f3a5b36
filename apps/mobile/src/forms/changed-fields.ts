import { replaceEqualDeep } from "@tanstack/react-query";

/** Sending only these cannot undo another admin's change that this device has yet to hear of. */
export function changedFields<Fields extends object>(
  stored: NoInfer<Fields>,
  edited: Fields,
): Partial<Fields> {
  const changed: Partial<Fields> = {};
  for (const name in edited) {
    if (replaceEqualDeep(stored[name], edited[name]) !== stored[name]) changed[name] = edited[name];
  }
  return changed;
}
