import { createContext, use } from "react";

import { type Colors, themes } from "./colors";

/** The words that the parts say for themselves, whatever the screen. */
export interface UiLabels {
  back: string;
  close: string;
  cancel: string;
  dismiss: string;
  clear: string;
  search: string;
  noResults: string;
  loading: string;
  showPassword: string;
  hidePassword: string;
  increase: (name: string) => string;
  decrease: (name: string) => string;
}

interface Ui {
  scheme: keyof typeof themes;
  locale: string;
  labels: UiLabels;
}

export const UiContext = createContext<Ui | null>(null);

export function useUi(): Ui {
  const ui = use(UiContext);
  if (!ui) throw new Error("UiProvider is missing above this component.");
  return ui;
}

export function useColors(): Colors {
  return themes[useUi().scheme];
}
