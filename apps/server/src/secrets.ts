import { createHash, randomBytes } from "node:crypto";

export function newSecret(): string {
  return randomBytes(32).toString("base64url");
}

/** What the database keeps of a token, so that a copy of it signs nobody in. */
export function digestOf(secret: string): Buffer {
  return createHash("sha256").update(secret).digest();
}
