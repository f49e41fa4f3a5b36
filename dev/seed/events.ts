import type { Demo } from "./demo";

export async function seedEvents(_demo: Demo): Promise<void> {}
