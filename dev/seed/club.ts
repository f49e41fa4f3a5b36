import type { Demo } from "./demo";

export async function seedClub(_demo: Demo): Promise<void> {}
