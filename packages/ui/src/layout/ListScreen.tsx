import type { ReactNode } from "react";

import { GroupedList, type GroupedListProps } from "../rows/GroupedList";
import { Screen, type ScreenFrame } from "./Screen";

export type ListScreenProps<Item> = ScreenFrame & GroupedListProps<Item>;

export function ListScreen<Item>({
  header,
  top,
  footer,
  inTabs,
  ...list
}: ListScreenProps<Item>): ReactNode {
  return (
    <Screen header={header} top={top} footer={footer} inTabs={inTabs} scroll={false}>
      <GroupedList {...list} />
    </Screen>
  );
}
