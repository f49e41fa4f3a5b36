import type { ControlState } from "./control-state";

export function controlProps({ selected }: ControlState): object {
  return { "aria-selected": selected };
}
