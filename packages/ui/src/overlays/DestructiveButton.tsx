import type { ReactNode } from "react";

import { Button, type ButtonProps } from "../controls/Button";
import { type Question, useConfirm } from "./OverlayProvider";

interface DestructiveButtonProps extends Pick<ButtonProps, "label" | "busy" | "compact"> {
  /** Its confirming button repeats `label`, unless it is given another. */
  question: Pick<Question, "title"> & Partial<Question>;
  onConfirm: () => unknown;
  /** Follows `onConfirm`, unless that resolves to false. */
  onDone?: () => void;
}

/** Asks before it acts. */
export function DestructiveButton(props: DestructiveButtonProps): ReactNode {
  const { question, onConfirm, onDone, ...button } = props;
  const confirm = useConfirm();

  async function ask(): Promise<void> {
    const agreed = await confirm({ confirmLabel: button.label, destructive: true, ...question });
    if (agreed && (await onConfirm()) !== false) onDone?.();
  }

  return <Button {...button} variant="destructive" onPress={ask} />;
}
