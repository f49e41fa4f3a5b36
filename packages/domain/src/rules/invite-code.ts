/** No I, L, O, 0 or 1, which people mistake for one another. */
const ALPHABET = "ABCDEFGHJKMNPQRSTUVWXYZ23456789";
const LENGTH = 6;

export function drawInviteCode(randomBelow: (limit: number) => number): string {
  return Array.from({ length: LENGTH }, () => ALPHABET[randomBelow(ALPHABET.length)]).join("");
}

export function invitePath(code: string): `/join/${string}` {
  return `/join/${code}`;
}

/** The code in an invite link, wherever the link stands in `text`. */
export function codeInLink(text: string): string | undefined {
  return /\/join\/([a-z0-9]+)/i.exec(text)?.[1];
}

/** The code as people type or paste it: in any case, with spaces or dashes, or as its link. */
export function readInviteCode(text: string): string {
  return (codeInLink(text) ?? text).replace(/[^\p{L}\p{N}]/gu, "").toUpperCase();
}
