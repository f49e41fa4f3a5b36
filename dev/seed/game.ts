import type { Demo } from "./demo";

export async function seedGame(_demo: Demo): Promise<void> {}
