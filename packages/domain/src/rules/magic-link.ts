export const MAGIC_LINK = { minutes: 15, codeDigits: 6, codeTries: 5 } as const;
