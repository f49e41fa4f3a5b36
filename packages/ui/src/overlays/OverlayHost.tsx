import { type ReactNode, use } from "react";

import { ConfirmDialog } from "./ConfirmDialog";
import { OverlaysContext } from "./OverlayProvider";
import { Toast } from "./Toast";

/** The root and every sheet hold a host. The topmost one draws, since a sheet covers the root. */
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
