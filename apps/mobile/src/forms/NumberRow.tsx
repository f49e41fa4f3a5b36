import { Figure, Row, type RowProps, Stepper, YStack } from "@fantamates/ui";
import { type ReactNode, useState } from "react";

import { useFormat } from "../i18n/format";
import { NumberSheet, type RangedNumber } from "./NumberSheet";

export interface NumberRowProps extends RangedNumber, Pick<RowProps, "subtitle" | "leading"> {
  /** How far one tap moves it. Anything finer can be typed. */
  stride?: number;
  show?: (value: number) => string;
  disabled?: boolean;
}

// Wide enough for −0.5, so that the steppers of a list line up.
const STEPPER_WIDTH = 110;

/** A number that is stepped beside its name, or typed after a tap on the row. */
export function NumberRow(props: NumberRowProps): ReactNode {
  const format = useFormat();
  const { value, onChange, range, stride, show = format.number, disabled, ...row } = props;
  const [isTyping, setTyping] = useState(false);
  if (disabled) return <Row {...row} trailing={<Figure value={show(value)} />} />;

  return (
    <>
      <Row
        {...row}
        onPress={() => setTyping(true)}
        control={
          <YStack minWidth={STEPPER_WIDTH}>
            <Stepper
              label={row.title}
              value={value}
              onChange={onChange}
              min={range.min}
              max={range.max}
              step={stride ?? range.step}
              format={show}
            />
          </YStack>
        }
      />
      {isTyping && <NumberSheet {...props} onClose={() => setTyping(false)} />}
    </>
  );
}
