import { useConfirm, useToast } from "@fantamates/ui";
import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useEffect, useEffectEvent, useRef } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";

import { guardBrowserExits } from "./browser-exits";

/**
 * Resolves to true when the person agrees to lose their changes. A save that is on its way is
 * waited for instead, since it can be neither taken back nor counted on.
 */
export function useAskToDiscard(isSaving = false): () => Promise<boolean> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const toast = useToast();
  return async () => {
    if (isSaving) {
      toast(t("common.leave.saving"), "warning");
      return false;
    }
    return confirm({
      title: t("common.leave.title"),
      message: t("common.leave.message"),
      confirmLabel: t("common.leave.discard"),
      cancelLabel: t("common.leave.stay"),
      destructive: true,
    });
  };
}

/**
 * Asks before a screen with unsaved changes is left. `isSaved` is asked at the moment of leaving,
 * since a form that has just been saved leaves before it renders again.
 */
export function useLeaveGuard(
  hasChanges: boolean,
  isSaved?: () => boolean,
  isSaving?: boolean,
): void {
  const askToDiscard = useAskToDiscard(isSaving);
  const navigation = useNavigation();
  const hasAgreed = useRef(false);
  const ask = async (): Promise<boolean> => (hasAgreed.current = await askToDiscard());

  usePreventRemove(hasChanges, ({ data: { action } }) => {
    if (isSaved?.()) navigation.dispatch(action);
    else void ask().then((agrees) => agrees && navigation.dispatch(action));
  });

  const askInBrowser = useEffectEvent(ask);
  const isFree = useEffectEvent(
    () => hasAgreed.current || !navigation.isFocused() || !!isSaved?.(),
  );
  useEffect(() => {
    if (Platform.OS !== "web" || !hasChanges) return undefined;
    return guardBrowserExits(
      () => isFree(),
      () => askInBrowser(),
    );
  }, [hasChanges]);
}
