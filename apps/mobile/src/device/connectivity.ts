import { addNetworkStateListener } from "expo-network";
import { AppState } from "react-native";

export function isInForeground(): boolean {
  return AppState.currentState !== "background";
}

/**
 * Calls back when the network comes, goes or changes, and when the app leaves the screen or returns.
 * These are hints to try again: only a request shows whether the server can be reached.
 */
export function onConnectivityChange(listener: () => void): () => void {
  let lastNetwork = "";
  const subscriptions = [
    AppState.addEventListener("change", (state) => state !== "inactive" && listener()),
    addNetworkStateListener(({ type, isInternetReachable }) => {
      // Android repeats its events.
      const network = `${type} ${isInternetReachable}`;
      if (network !== lastNetwork) listener();
      lastNetwork = network;
    }),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}
