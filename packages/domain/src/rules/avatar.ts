export const AVATAR = { side: 320, mostMegapixels: 16 } as const;
