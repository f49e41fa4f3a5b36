import { randomUUID } from "node:crypto";

import { digestOf } from "../secrets";

/** A new row's id, which comes out the same when its owner repeats a body that has a `saveId`. */
export function repeatableId(ownerId: string, body: { saveId?: string }): string {
  if (!body.saveId) return randomUUID();
  return digestOf(JSON.stringify([ownerId, body]))
    .toString("hex")
    .replace(/(.{8})(.{4})(.{3})(.{3})(.{12}).*/, "$1-$2-8$3-8$4-$5");
}
