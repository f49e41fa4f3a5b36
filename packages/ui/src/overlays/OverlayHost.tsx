import { type ReactNode, use } from "react";

import { ConfirmDialog } from "./ConfirmDialog";
import { OverlaysContext } from "./OverlayProvider";
import { Toast } from "./Toast";

/**
 * The root and every sheet hold a host, and the topmost one draws: iOS presents a modal only
 * from inside the modal that is already showing.
 */
export function OverlayHost({ sheet }: { sheet?: string }): ReactNode {
  const { question, notice, topSheet } = use(OverlaysContext);
  if (sheet !== topSheet) return null;
  return (
    <>
      <Toast notice={notice} />
      {question && <ConfirmDialog {...question} />}
    </>
  );
}
