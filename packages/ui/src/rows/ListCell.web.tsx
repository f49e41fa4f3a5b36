import { type ReactNode, type RefObject, useLayoutEffect, useRef } from "react";
import { View, type ViewProps } from "react-native";

interface ListCellProps extends ViewProps {
  index: number;
  ref: RefObject<View | null>;
}

const indexOf = (cell: Element): number => Number(cell.getAttribute("data-index"));

/** Moves only cells that are out of place, and never the focused one, which would lose the focus. */
function putInOrder(list: Element): void {
  const cells = Array.from(list.children).sort((a, b) => indexOf(a) - indexOf(b));
  const focused = cells.findIndex((cell) => cell.contains(document.activeElement));
  const pivot = focused === -1 ? Math.floor(cells.length / 2) : focused;

  cells.slice(pivot).reduce((previous, cell) => {
    if (!precedes(previous, cell)) previous.after(cell);
    return cell;
  });
  cells.slice(0, pivot + 1).reduceRight((next, cell) => {
    if (!precedes(cell, next)) next.before(cell);
    return cell;
  });
}

function precedes(first: Element, second: Element): boolean {
  return first.compareDocumentPosition(second) === Node.DOCUMENT_POSITION_FOLLOWING;
}

export function ListCell({ index, ref, onLayout, ...view }: ListCellProps): ReactNode {
  // FlashList moves a reused cell only on screen, while Tab and screen readers follow the page.
  useLayoutEffect(() => {
    const list = ref.current instanceof Element && ref.current.parentElement;
    if (list) putInOrder(list);
  }, [index, ref]);

  // A layout is reported a tick late, to the handler of an earlier render. If the list has lost
  // rows meanwhile, FlashList's handler throws on its old index, so only the current one runs.
  const handler = useRef(onLayout);
  useLayoutEffect(() => {
    handler.current = onLayout;
    return () => {
      handler.current = undefined;
    };
  }, [onLayout]);

  return (
    <View
      {...view}
      {...{ dataSet: { index } }}
      ref={ref}
      onLayout={(event) => handler.current?.(event)}
    />
  );
}
