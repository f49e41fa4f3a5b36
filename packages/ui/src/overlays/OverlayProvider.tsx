import { createContext, type ReactNode, use, useEffect, useMemo, useState } from "react";
import { AccessibilityInfo } from "react-native";

import type { Tone } from "../theme/colors";
import { useBrowserBack } from "./use-browser-back";

export interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

export interface OpenQuestion extends Question {
  answer: (confirmed: boolean) => void;
}

export interface Notice {
  text: string;
  tone: Tone;
}

interface OpenSheet {
  id: string;
  close: () => void;
}

interface Overlays {
  question?: OpenQuestion;
  notice?: Notice;
  topSheet?: string;
}

interface OverlayActions {
  confirm: (question: Question) => Promise<boolean>;
  toast: (text: string, tone?: Tone) => void;
  /** Puts a sheet on top, until the function that it returns is called. */
  raiseSheet: (sheet: OpenSheet) => () => void;
}

const TOAST_MS = 4000;

export const OverlaysContext = createContext<Overlays>({});
const ActionsContext = createContext<OverlayActions | null>(null);

export function OverlayProvider({ children }: { children: ReactNode }): ReactNode {
  const [questions, setQuestions] = useState<OpenQuestion[]>([]);
  const [notice, setNotice] = useState<Notice>();
  const [sheets, setSheets] = useState<OpenSheet[]>([]);
  const [asked] = questions;
  const topSheet = sheets.at(-1);
  useBrowserBack(asked ? () => asked.answer(false) : topSheet?.close);

  useEffect(() => {
    if (!notice) return undefined;
    const timer = setTimeout(() => setNotice(undefined), TOAST_MS);
    return () => clearTimeout(timer);
  }, [notice]);

  const actions = useMemo<OverlayActions>(
    () => ({
      confirm: (question) =>
        new Promise((resolve) => {
          const answer = (confirmed: boolean): void => {
            setQuestions((open) => open.filter((other) => other.answer !== answer));
            resolve(confirmed);
          };
          setQuestions((open) => [...open, { ...question, answer }]);
        }),
      toast: (text, tone = "good") => {
        setNotice({ text, tone });
        AccessibilityInfo.announceForAccessibility(text);
      },
      raiseSheet: (sheet) => {
        setSheets((open) => [...open, sheet]);
        return () => setSheets((open) => open.filter((other) => other !== sheet));
      },
    }),
    [],
  );

  return (
    <ActionsContext value={actions}>
      <OverlaysContext value={{ question: asked, notice, topSheet: topSheet?.id }}>
        {children}
      </OverlaysContext>
    </ActionsContext>
  );
}

export function useOverlayActions(): OverlayActions {
  const actions = use(ActionsContext);
  if (!actions) throw new Error("UiProvider is missing above this component.");
  return actions;
}

export function useConfirm(): OverlayActions["confirm"] {
  return useOverlayActions().confirm;
}

export function useToast(): OverlayActions["toast"] {
  return useOverlayActions().toast;
}
