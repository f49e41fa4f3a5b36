const INVISIBLE = /[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060\u2066-\u2069]/g;
const EMOJI = /\p{Extended_Pictographic}|\p{Emoji_Modifier}|\p{RI}|\u200D|\uFE0F/gu;
const BRACKETS = /[([][^()[\]]*[)\]]/g;

/** One line of text, without what copying from a page or a chat leaves in it. */
export function tidy(text: string): string {
  return text
    .replace(INVISIBLE, "")
    .replace(/[\s\p{Cc}\p{Cs}]+/gu, " ")
    .trim()
    .normalize("NFC");
}

/** Lower case without accents, for comparing. */
export function fold(text: string): string {
  return text
    .normalize("NFKD")
    .replace(/[\u0300-\u036F]/g, "")
    .toLowerCase()
    .replaceAll("ß", "ss");
}

export function wordsOf(text: string): string[] {
  return (
    fold(text)
      .replace(/['’‘`´]/g, "")
      .match(/[\p{L}\p{N}][\p{L}\p{N}\p{M}]*/gu) ?? []
  );
}

/** Equal for any two spellings that differ in case, accents, spaces or punctuation. */
export function keyOf(text: string): string {
  return wordsOf(text).join("");
}

export function withoutEmoji(text: string): string {
  return tidy(text.replace(EMOJI, " "));
}

export function withoutBrackets(text: string): string {
  return tidy(text.replace(BRACKETS, " "));
}

/** A vocabulary, written as keys with spaces between them. */
export function vocabulary(keys: string): ReadonlySet<string> {
  return new Set(keys.trim().split(/\s+/));
}
