import type { ReactNode } from "react";

import { Button, type ButtonProps } from "../controls/Button";
import { type Question, useConfirm } from "./OverlayProvider";

/** Its confirming button repeats the button's label, unless it is given another. */
type Warning = Pick<Question, "title"> & Partial<Question>;

interface DestructiveButtonProps extends Pick<ButtonProps, "label" | "busy" | "compact"> {
  /** A function fetches it on each press, and resolves to null if it could not. */
  question: Warning | (() => Promise<Warning | null>);
  onConfirm: () => unknown;
  /** Follows `onConfirm`, unless that resolves to false. */
  onDone?: () => void;
}

/** Asks before it acts. */
export function DestructiveButton(props: DestructiveButtonProps): ReactNode {
  const { question, onConfirm, onDone, ...button } = props;
  const confirm = useConfirm();

  async function ask(): Promise<void> {
    const warning = typeof question === "function" ? await question() : question;
    if (!warning) return;
    const agreed = await confirm({ confirmLabel: button.label, destructive: true, ...warning });
    if (agreed && (await onConfirm()) !== false) onDone?.();
  }

  return <Button {...button} variant="destructive" onPress={ask} />;
}
