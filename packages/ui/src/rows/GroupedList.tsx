import { FlashList } from "@shopify/flash-list";
import type { ReactNode } from "react";
import { View } from "react-native";

import type { Action } from "../basics/Tappable";
import { Button } from "../controls/Button";
import { Section } from "../layout/Section";
import { useGutter } from "../layout/use-gutter";
import { type Refresh, useRefreshControl } from "../layout/use-refresh-control";
import { space } from "../theme/measures";
import { type Cell, CellsContext, renderCell } from "./cell-frames";
import { ListCell } from "./ListCell";

interface ListSection<Item> {
  key: string;
  title?: string;
  /** A link beside the title. */
  action?: Action;
  data: readonly Item[];
}

interface GroupedListProps<Item> {
  sections: readonly ListSection<Item>[];
  keyOf: (item: Item) => string;
  renderItem: (item: Item) => ReactNode;
  above?: ReactNode;
  below?: ReactNode;
  empty?: ReactNode;
  /** Rows that share one card a section, or items that are cards themselves. */
  layout?: "grouped" | "cards";
  onRefresh?: Refresh;
}

// What FlashList draws beyond the screen on phones. On the web it would draw twice as much.
const DRAW_DISTANCE = 250;

function cellsOf<Item>(props: GroupedListProps<Item>): Map<string, Cell> {
  const { sections, keyOf, renderItem, layout } = props;
  const kind = layout === "cards" ? "card" : "row";
  const cells = new Map<string, Cell>();
  for (const { key, title, action, data } of sections) {
    if (title && data.length > 0) {
      cells.set(key, {
        place: { kind: "title" },
        draw: () => (
          <Section
            title={title}
            action={action && <Button variant="quiet" compact {...action} />}
          />
        ),
      });
    }
    data.forEach((item, index) =>
      cells.set(`${key}/${keyOf(item)}`, {
        place: { kind, first: index === 0, last: index === data.length - 1 },
        draw: () => renderItem(item),
      }),
    );
  }
  return cells;
}

export function GroupedList<Item>(props: GroupedListProps<Item>): ReactNode {
  const { above, below, empty } = props;
  const cells = cellsOf(props);

  return (
    <CellsContext value={cells}>
      <FlashList
        tabIndex={0}
        CellRendererComponent={ListCell}
        data={[...cells.keys()]}
        keyExtractor={(key) => key}
        getItemType={(key) => cells.get(key)?.place.kind}
        renderItem={renderCell}
        drawDistance={DRAW_DISTANCE}
        ListHeaderComponent={
          <>
            {above}
            {cells.size === 0 && empty}
          </>
        }
        ListHeaderComponentStyle={{ gap: space.md, paddingBottom: above ? space.md : 0 }}
        ListFooterComponent={<View style={{ gap: space.md }}>{below}</View>}
        contentContainerStyle={{ paddingHorizontal: useGutter(), paddingBottom: space.page }}
        refreshControl={useRefreshControl(props.onRefresh)}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
      />
    </CellsContext>
  );
}
