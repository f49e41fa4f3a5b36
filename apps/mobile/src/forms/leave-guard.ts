import { useConfirm } from "@fantamates/ui";
import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";

/** Resolves to true when the person agrees to lose their changes. */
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

/**
 * Asks before a screen with unsaved changes is left. `isSaved` is asked at the moment of leaving,
 * since a form that has just been saved leaves before it renders again.
 */
export function useLeaveGuard(hasChanges: boolean, isSaved?: () => boolean): void {
  const mayLeave = useAskToDiscard();
  const navigation = useNavigation();

  usePreventRemove(hasChanges, ({ data: { action } }) => {
    if (isSaved?.()) navigation.dispatch(action);
    else void mayLeave().then((leave) => leave && navigation.dispatch(action));
  });

  useEffect(() => {
    if (Platform.OS !== "web" || !hasChanges) return undefined;
    const ask = (event: BeforeUnloadEvent): void => event.preventDefault();
    addEventListener("beforeunload", ask);
    return () => removeEventListener("beforeunload", ask);
  }, [hasChanges]);
}
