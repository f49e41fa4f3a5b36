import { Button, useConfirm } from "@fantamates/ui";
import type { ReactNode } from "react";

interface DeleteButtonProps {
  label: string;
  question: string;
  effect?: string;
  busy: boolean;
  /** Resolves to false when it failed, which the person has then been told. */
  onDelete: () => Promise<boolean>;
  onDeleted: () => void;
}

export function DeleteButton({
  label,
  question,
  effect,
  busy,
  onDelete,
  onDeleted,
}: DeleteButtonProps): ReactNode {
  const confirm = useConfirm();

  async function askAndDelete(): Promise<void> {
    const isSure = await confirm({
      title: question,
      message: effect,
      confirmLabel: label,
      destructive: true,
    });
    if (isSure && (await onDelete())) onDeleted();
  }

  return <Button variant="destructive" label={label} busy={busy} onPress={askAndDelete} />;
}
