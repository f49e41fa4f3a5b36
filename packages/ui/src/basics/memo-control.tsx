import { type FunctionComponent, memo, useCallback, useLayoutEffect, useRef } from "react";

/** As `memo`, except that a new `onPress` is no reason to draw the control again. */
export function memoControl<Props extends { onPress?: () => unknown }>(
  Control: FunctionComponent<Props>,
): FunctionComponent<Props> {
  const Memoised: FunctionComponent<Props> = memo(Control);
  return function WithLatestPress(props) {
    const latest = useRef(props.onPress);
    useLayoutEffect(() => {
      latest.current = props.onPress;
    });
    const press = useCallback(() => latest.current?.(), []);
    return <Memoised {...props} onPress={props.onPress && press} />;
  };
}
