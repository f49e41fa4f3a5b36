import { router, useNavigation } from "expo-router";

/** After a reload or a link there is nothing to go back to, so it goes to `fallback`. */
export function goBack(fallback = "/"): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}

/** `goBack` for the end of a save, which on bad signal may come after the person has moved on. */
export function useCloseScreen(fallback?: string): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) goBack(fallback);
  };
}

/** Opens an address with no screen left beneath it. */
export function startAfresh(href: string): void {
  if (router.canDismiss()) router.dismissAll();
  router.replace(href);
}
