import { router } from "expo-router";
import { useEffect, useState } from "react";
import { createStore } from "zustand";

// Not a route parameter, which would leave the address in the browser's history.
const carried = createStore(() => ({ email: "" }));

export function openEmailLink(email: string): void {
  carried.setState({ email });
  router.push("/email-link");
}

/** The address that was typed on the screen before this one. */
export function useCarriedAddress(): string {
  const [{ email }] = useState(carried.getState);
  useEffect(() => carried.setState({ email: "" }), []);
  return email;
}
