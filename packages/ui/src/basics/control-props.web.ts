import type { KeyboardEvent } from "react";

import type { ControlState } from "./control-state";

function neighbour({ key, currentTarget }: KeyboardEvent<HTMLElement>): Element | null {
  if (currentTarget.role !== "radio" && currentTarget.role !== "tab") return null;
  if (key === "ArrowLeft") return currentTarget.previousElementSibling;
  return key === "ArrowRight" ? currentTarget.nextElementSibling : null;
}

/** react-native-web answers Space on buttons alone, and arrows nowhere. */
function onKeyDown(event: KeyboardEvent<HTMLElement>): void {
  const control = event.key === " " ? event.currentTarget : neighbour(event);
  if (!(control instanceof HTMLElement)) return;
  event.preventDefault();
  control.focus();
  control.click();
}

export function controlProps({ role, selected }: ControlState): object {
  if (role === "button") return { "aria-pressed": selected };
  return { "aria-selected": selected, onKeyDown };
}
