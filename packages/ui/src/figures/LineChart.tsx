import { XStack, YStack } from "@tamagui/stacks";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import Svg, { Circle, G, Line, Polyline } from "react-native-svg";

import { Text } from "../basics/Text";
import { Wrap } from "../layout/Wrap";
import type { Colors } from "../theme/colors";
import { space } from "../theme/measures";
import { useColors } from "../theme/ui-context";

interface Series {
  id: string;
  name: string;
  values: readonly number[];
  highlight?: boolean;
}

interface LineChartProps {
  /** Says in words what the lines show. */
  label: string;
  series: readonly Series[];
  xLabels: readonly string[];
  format: (value: number) => string;
}

interface Pen {
  stroke: string;
  strokeWidth: number;
  strokeDasharray?: string;
}

const HEIGHT = 150;
const INSET = 7;
const INKS = ["info", "warning", "bad", "muted", "text"] as const;
// Dashes tell the lines apart where colour cannot.
const DASHES = [undefined, "7 4", "2 4", "9 3 2 3"];

function penFor({ highlight }: Series, index: number, colors: Colors): Pen {
  if (highlight) return { stroke: colors.action, strokeWidth: 3.5 };
  return {
    stroke: colors[INKS[index % INKS.length] ?? "muted"],
    strokeWidth: 2,
    strokeDasharray: DASHES[index % DASHES.length],
  };
}

export function LineChart({ label, series, xLabels, format }: LineChartProps): ReactNode {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const lines = series.map((line, index) => ({ ...line, pen: penFor(line, index, colors) }));
  const low = Math.min(0, ...series.map(({ values }) => Math.min(...values)));
  const high = Math.max(low + 1, ...series.map(({ values }) => Math.max(...values)));
  const steps = Math.max(1, ...series.map(({ values }) => values.length - 1));
  const levels = [high, (high + low) / 2, low];
  const x = (index: number): number => INSET + (index / steps) * (width - 2 * INSET);
  const y = (value: number): number =>
    INSET + ((high - value) / (high - low)) * (HEIGHT - 2 * INSET);

  return (
    <View accessible role="img" aria-label={label} style={{ gap: space.md }}>
      <XStack gap={space.xs}>
        <YStack height={HEIGHT} alignItems="flex-end" justifyContent="space-between">
          {levels.map((level) => (
            <Text key={level} variant="micro">
              {format(level)}
            </Text>
          ))}
        </YStack>
        <View style={{ flex: 1 }} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
          <Svg width={width} height={HEIGHT}>
            {levels.map((level) => (
              <Line
                key={level}
                x1={0}
                x2={width}
                y1={y(level)}
                y2={y(level)}
                stroke={colors.line}
              />
            ))}
            {lines.map(({ id, values, pen }) => (
              <G key={id}>
                <Polyline
                  points={values.map((value, index) => `${x(index)},${y(value)}`).join(" ")}
                  fill="none"
                  strokeLinejoin="round"
                  {...pen}
                />
                <Circle
                  cx={x(values.length - 1)}
                  cy={y(values.at(-1) ?? 0)}
                  r={pen.strokeWidth + 1}
                  fill={pen.stroke}
                />
              </G>
            ))}
          </Svg>
          <XStack justifyContent="space-between">
            <Text variant="micro">{xLabels[0]}</Text>
            {xLabels.length > 1 && <Text variant="micro">{xLabels.at(-1)}</Text>}
          </XStack>
        </View>
      </XStack>
      <Wrap columnGap={space.lg}>
        {lines.map(({ id, name, highlight, pen }) => (
          <XStack key={id} alignItems="center" gap={5} maxWidth="100%">
            <Svg width={20} height={4}>
              <Line x1={0} x2={20} y1={2} y2={2} {...pen} />
            </Svg>
            <Text variant={highlight ? "label" : "caption"}>{name}</Text>
          </XStack>
        ))}
      </Wrap>
    </View>
  );
}
