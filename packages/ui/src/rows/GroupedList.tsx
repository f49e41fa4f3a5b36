import { FlashList } from "@shopify/flash-list";
import { YStack } from "@tamagui/stacks";
import type { ReactNode } from "react";
import { View, type ViewStyle } from "react-native";

import type { Action } from "../basics/Tappable";
import { Button } from "../controls/Button";
import { Section } from "../layout/Section";
import { useGutter } from "../layout/use-gutter";
import { type Refresh, useRefreshControl } from "../layout/use-refresh-control";
import type { Colors } from "../theme/colors";
import { radius, space } from "../theme/measures";
import { useColors } from "../theme/ui-context";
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
  extraData?: unknown;
  onRefresh?: Refresh;
}

interface Place {
  first: boolean;
  last: boolean;
}

type Cell<Item> =
  | { type: "title"; key: string; title: string; action?: Action }
  | ({ type: "item"; key: string; item: Item } & Place);

function cellsOf<Item>(
  { key, title, action, data }: ListSection<Item>,
  keyOf: (item: Item) => string,
): Cell<Item>[] {
  const items = data.map((item, index): Cell<Item> => ({
    type: "item",
    key: `${key}/${keyOf(item)}`,
    item,
    first: index === 0,
    last: index === data.length - 1,
  }));
  return title && items.length > 0 ? [{ type: "title", key, title, action }, ...items] : items;
}

function sliceOfCard({ first, last }: Place, colors: Colors): ViewStyle {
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

export function GroupedList<Item>(props: GroupedListProps<Item>): ReactNode {
  const { sections, keyOf, renderItem, above, below, empty, layout = "grouped" } = props;
  const colors = useColors();
  const cells = sections.flatMap((section) => cellsOf(section, keyOf));

  return (
    <FlashList
      tabIndex={0}
      CellRendererComponent={ListCell}
      data={cells}
      extraData={props.extraData}
      keyExtractor={(cell) => cell.key}
      getItemType={(cell) => cell.type}
      renderItem={({ item: cell }) =>
        cell.type === "title" ? (
          <Section
            title={cell.title}
            action={cell.action && <Button variant="quiet" compact {...cell.action} />}
          />
        ) : (
          <View
            style={layout === "grouped" ? sliceOfCard(cell, colors) : { marginBottom: space.md }}
          >
            {renderItem(cell.item)}
          </View>
        )
      }
      ListHeaderComponent={
        <YStack gap={space.md} paddingBottom={above ? space.md : 0}>
          {above}
          {cells.length === 0 && empty}
        </YStack>
      }
      ListFooterComponent={<YStack gap={space.md}>{below}</YStack>}
      contentContainerStyle={{ paddingHorizontal: useGutter(), paddingBottom: space.page }}
      refreshControl={useRefreshControl(props.onRefresh)}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
    />
  );
}
