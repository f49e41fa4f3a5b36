import { useFocusEffect } from "expo-router";
import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";

/** Names the browser's tab after the screen in front, and tells screen readers its language. */
export function useDocumentTitle(title: string): void {
  const { t, i18n } = useTranslation();
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== "web") return;
      document.title = t("common.documentTitle", { title });
      document.documentElement.lang = i18n.language;
    }, [t, i18n, title]),
  );
}
