import { useConfirm } from "@fantamates/ui";
import { useTranslation } from "react-i18next";

/** Resolves to true when unsaved changes may be thrown away. */
export function useAskToDiscard(): () => Promise<boolean> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return () =>
    confirm({
      title: t("common.leave.title"),
      message: t("common.leave.message"),
      confirmLabel: t("common.leave.discard"),
      cancelLabel: t("common.leave.stay"),
      destructive: true,
    });
}
