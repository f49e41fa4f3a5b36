import { backendAt } from "../ports/backend";
import type { Services } from "../ports/services";

export function deviceServices(): Services {
  return { backend: backendAt(process.env.EXPO_PUBLIC_API_URL || location.origin) };
}
