import { createContext, memo, type ReactElement, type ReactNode, use } from "react";
import { View, type ViewStyle } from "react-native";

import type { Colors } from "../theme/colors";
import { radius, space } from "../theme/measures";
import { useColors } from "../theme/ui-context";

interface Place {
  /** Rows share one card a section; a card stands by itself. */
  kind: "title" | "row" | "card";
  first?: boolean;
  last?: boolean;
}

export interface Cell {
  place: Place;
  draw: () => ReactNode;
}

/**
 * FlashList is given only the cells' keys, and what they show comes through here. A list that
 * renders again then reaches its items without redrawing the frames around each of them.
 */
export const CellsContext = createContext<ReadonlyMap<string, Cell>>(new Map());

function frameStyle({ kind, first, last }: Place, colors: Colors): ViewStyle {
  if (kind !== "row") return { marginBottom: kind === "card" ? space.md : 0 };
  const top = first ? radius.card : 0;
  const bottom = last ? radius.card : 0;
  return {
    overflow: "hidden",
    backgroundColor: colors.card,
    borderColor: colors.line,
    borderWidth: 1,
    borderBottomWidth: last ? 1 : 0,
    borderTopLeftRadius: top,
    borderTopRightRadius: top,
    borderBottomLeftRadius: bottom,
    borderBottomRightRadius: bottom,
    marginBottom: last ? space.md : 0,
  };
}

function Content({ cellKey }: { cellKey: string }): ReactNode {
  return use(CellsContext).get(cellKey)?.draw();
}

const Frame = memo(function Frame({ cellKey, ...place }: Place & { cellKey: string }): ReactNode {
  return (
    <View style={frameStyle(place, useColors())}>
      <Content cellKey={cellKey} />
    </View>
  );
});

function PlacedCell({ cellKey }: { cellKey: string }): ReactNode {
  const cell = use(CellsContext).get(cellKey);
  return cell && <Frame cellKey={cellKey} {...cell.place} />;
}

export function renderCell({ item }: { item: string }): ReactElement {
  return <PlacedCell cellKey={item} />;
}
