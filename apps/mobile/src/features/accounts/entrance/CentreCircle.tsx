import { useColors } from "@fantamates/ui";
import type { ReactNode } from "react";
import Svg, { Circle, G, Path } from "react-native-svg";

const SHIRT =
  "M402 262a116 116 0 0 0 220 0l102 40 104 146-102 70-44-52v306H342V466l-44 52-102-70 104-146z";
const STAR =
  "M512 474l22.9 52.5 57 5.6-42.8 38 12.3 55.9L512 597l-49.4 29 12.3-55.9-42.8-38 57-5.6z";

const TEAMMATES = [
  { x: -420, y: 250 },
  { x: -230, y: 800 },
  { x: 1444, y: 250 },
  { x: 1254, y: 800 },
];

/** The app's mark on the halfway line, with teammates around it. */
export function CentreCircle({ height }: { height: number }): ReactNode {
  const { chalk, onNavy, navyInk, gold } = useColors();
  return (
    <Svg aria-hidden width="100%" height={height} viewBox="0 0 1024 1024">
      <G fill="none" stroke={chalk} strokeWidth={16}>
        <Circle cx={512} cy={512} r={470} />
        <Path d="M-4000 512H34M990 512H5000" />
      </G>
      <G fill={onNavy} stroke={onNavy} strokeWidth={36} strokeLinejoin="round">
        <Path d={SHIRT} />
        {TEAMMATES.map(({ x, y }) => (
          <G key={x} opacity={0.55} transform={`translate(${x - 205} ${y - 205}) scale(0.4)`}>
            <Path d={SHIRT} />
          </G>
        ))}
      </G>
      <Circle cx={512} cy={556} r={132} fill={navyInk} />
      <Path d={STAR} fill={gold} stroke={gold} strokeWidth={16} strokeLinejoin="round" />
    </Svg>
  );
}
