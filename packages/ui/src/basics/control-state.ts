export interface ControlState {
  role?: "button" | "checkbox" | "radio" | "switch" | "tab";
  /** A toggle button that is on, or the open tab. */
  selected?: boolean;
}
