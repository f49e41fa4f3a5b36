import type { Api, Reply, RouteName } from "@fantamates/domain/contract/calls";

/** TypeScript cannot follow a generic name into `Api`, so the callers' own types check `input`. */
export function callRoute<Name extends RouteName>(
  api: Api,
  name: Name,
  input: unknown,
): Promise<Reply<Name>> {
  return (api[name] as (input: unknown) => Promise<Reply<Name>>)(input);
}
