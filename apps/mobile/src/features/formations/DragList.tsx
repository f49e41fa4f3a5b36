import { Icon, radius, ROW_HEIGHT, TAP, useColors } from "@fantamates/ui";
import GripVertical from "lucide-react-native/icons/grip-vertical";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  clamp,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

interface Drag {
  from: number;
  to: number;
  offset: number;
}

interface DragRowProps {
  index: number;
  count: number;
  handleLabel: string;
  drag: SharedValue<Drag | null>;
  rowHeight: SharedValue<number>;
  onDrop: (from: number, to: number) => void;
  children: ReactNode;
}

const MAKE_WAY_MS = 120;

/** By how many rows the one at `index` steps aside for the one being dragged. */
function stepAside(index: number, { from, to }: Drag): number {
  "worklet";
  if (from < index && index <= to) return -1;
  return to <= index && index < from ? 1 : 0;
}

function DragRow({
  index,
  count,
  handleLabel,
  drag,
  rowHeight,
  onDrop,
  children,
}: DragRowProps): ReactNode {
  const { card, own, line } = useColors();

  const pan = Gesture.Pan()
    // Sooner than the page's own scrolling, which would otherwise take the finger.
    .minDistance(1)
    .onUpdate(({ translationY }) => {
      const height = rowHeight.get();
      const offset = clamp(translationY, -index * height, (count - 1 - index) * height);
      drag.set({ from: index, to: index + Math.round(offset / height), offset });
    })
    .onEnd((_, isDropped) =>
      scheduleOnRN(onDrop, index, isDropped ? (drag.get()?.to ?? index) : index),
    );

  const movement = useAnimatedStyle(() => {
    const current = drag.get();
    if (current?.from === index)
      return { zIndex: 1, backgroundColor: own, transform: [{ translateY: current.offset }] };
    const translateY = current
      ? withTiming(stepAside(index, current) * rowHeight.get(), { duration: MAKE_WAY_MS })
      : 0;
    return { zIndex: 0, backgroundColor: card, transform: [{ translateY }] };
  });

  return (
    <Animated.View
      style={[
        { flexDirection: "row", borderTopWidth: index === 0 ? 0 : 1, borderColor: line },
        movement,
      ]}
    >
      {children}
      <GestureDetector gesture={pan}>
        <View
          role="img"
          aria-label={handleLabel}
          collapsable={false}
          style={{ width: TAP, alignItems: "center", justifyContent: "center", cursor: "pointer" }}
        >
          <Icon icon={GripVertical} color="muted" />
        </View>
      </GestureDetector>
    </Animated.View>
  );
}

interface DragListProps<Item> {
  label: string;
  items: readonly Item[];
  handleLabel: (item: Item) => string;
  /** Every row must be equally high. */
  renderItem: (item: Item) => ReactNode;
  onMove: (from: number, to: number) => void;
}

export function DragList<Item extends { id: string }>({
  label,
  items,
  handleLabel,
  renderItem,
  onMove,
}: DragListProps<Item>): ReactNode {
  const { track, line } = useColors();
  const drag = useSharedValue<Drag | null>(null);
  const rowHeight = useSharedValue<number>(ROW_HEIGHT);

  function drop(from: number, to: number): void {
    if (from !== to) onMove(from, to);
    drag.set(null);
  }

  return (
    <View
      role="group"
      aria-label={label}
      onLayout={({ nativeEvent }) => rowHeight.set(nativeEvent.layout.height / items.length)}
      style={{
        overflow: "hidden",
        backgroundColor: track,
        borderColor: line,
        borderWidth: 1,
        borderRadius: radius.card,
      }}
    >
      {items.map((item, index) => (
        <DragRow
          key={item.id}
          {...{ index, drag, rowHeight }}
          count={items.length}
          handleLabel={handleLabel(item)}
          onDrop={drop}
        >
          {renderItem(item)}
        </DragRow>
      ))}
    </View>
  );
}
