import { NoAnswerError } from "@fantamates/client";
import { act } from "@testing-library/react-native";

/** A scripted call that stays on its way until the test says how it ends. */
export function slowReply<Reply>(reply: Reply) {
  let end: (outcome: Reply | Promise<never>) => void;
  const ended = new Promise<Reply>((resolve) => (end = resolve));
  return {
    call: () => ended,
    arrive: () => act(async () => end(reply)),
    timeOut: () => act(async () => end(Promise.reject(new NoAnswerError("timed out")))),
  };
}
