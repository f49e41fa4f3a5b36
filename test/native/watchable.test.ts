import { act, renderHook } from "@testing-library/react-native";
import { createStore } from "zustand";

import { useWatchedPart } from "../../apps/mobile/src/state/watchable";

function watchPicks() {
  const store = createStore(() => ({ picks: ["Gigi", "Tom"] }));
  const lineup = { get: store.getState, subscribe: store.subscribe };
  const rendered: string[][] = [];
  function usePicksStarting(letter: string) {
    rendered.push(
      useWatchedPart(lineup, ({ picks }) => picks.filter((name) => name.startsWith(letter))),
    );
  }
  const { rerender } = renderHook(usePicksStarting, { initialProps: "G" });
  return { rendered, rerender, pick: (picks: string[]) => act(() => store.setState({ picks })) };
}

describe("watching part of a value", () => {
  it("renders again for a change of that part, and for no other", () => {
    const { rendered, pick } = watchPicks();
    pick(["Gigi", "Samir"]);
    pick(["Gigi", "Gallo"]);
    expect(rendered).toEqual([["Gigi"], ["Gigi", "Gallo"]]);
  });

  it("shows another part at once, as a reused row must", () => {
    const { rendered, rerender } = watchPicks();
    rerender("T");
    expect(rendered).toEqual([["Gigi"], ["Tom"]]);
  });
});
