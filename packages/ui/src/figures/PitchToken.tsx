import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Avatar, type Person } from "../basics/Avatar";
import { Icon } from "../basics/Icon";
import { Mark } from "../basics/Mark";
import { memoControl } from "../basics/memo-control";
import { Tappable } from "../basics/Tappable";
import { Text } from "../basics/Text";
import { CONFINED_TEXT_SCALE, radius } from "../theme/measures";
import { useColors } from "../theme/ui-context";

export interface PitchSpot {
  key: string;
  label: string;
  accessibilityLabel: string;
  /** Without a player, the spot is an empty slot. */
  player?: Person;
  value?: string;
  mark?: string;
  alert?: boolean;
  onPress?: () => unknown;
}

const styles = StyleSheet.create({
  frame: { flex: 1, maxWidth: 184, alignItems: "center", gap: 2, paddingHorizontal: 1 },
  slot: {
    width: 36,
    height: 36,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 18,
    borderWidth: 2,
    borderStyle: "dashed",
  },
  plate: {
    alignItems: "center",
    columnGap: 3,
    maxWidth: "100%",
    paddingHorizontal: 3,
    paddingVertical: 2,
    borderRadius: radius.badge,
  },
  widePlate: { flexDirection: "row", paddingHorizontal: 5 },
});

// Plain values only, so that a tap redraws the one token that it changed.
interface PitchTokenProps extends Partial<Person>, Omit<PitchSpot, "key" | "player"> {
  /** Puts the value under the name. */
  narrow: boolean;
}

function Face(props: PitchTokenProps): ReactNode {
  const { id, name, uri, label, value, mark, alert, narrow, onPress } = props;
  const colors = useColors();
  return (
    <>
      <View>
        {id && name ? (
          <Avatar id={id} name={name} uri={uri} ring="onNavy" />
        ) : (
          <View style={[styles.slot, { borderColor: colors.onNavy }]}>
            {onPress && <Icon icon={Plus} size={16} color="onNavy" />}
          </View>
        )}
        {mark ? (
          <Mark text={mark} size={19} style={{ position: "absolute", top: -3, right: -11 }} />
        ) : null}
        {alert && (
          <Mark alert text="!" size={19} style={{ position: "absolute", top: -3, left: -11 }} />
        )}
      </View>
      <View
        style={[styles.plate, !narrow && styles.widePlate, { backgroundColor: colors.nameplate }]}
      >
        <Text
          variant="micro"
          color="$onNavy"
          numberOfLines={1}
          maxFontSizeMultiplier={CONFINED_TEXT_SCALE}
        >
          {label}
        </Text>
        {value ? (
          <Text
            variant="tag"
            fontFamily="$bold"
            color="$onNavy"
            flexShrink={0}
            maxFontSizeMultiplier={CONFINED_TEXT_SCALE}
          >
            {value}
          </Text>
        ) : null}
      </View>
    </>
  );
}

export const PitchToken = memoControl(function PitchToken(props: PitchTokenProps): ReactNode {
  const { accessibilityLabel, onPress } = props;
  const face = <Face {...props} />;
  return onPress ? (
    <Tappable label={accessibilityLabel} onPress={onPress} style={styles.frame}>
      {face}
    </Tappable>
  ) : (
    <View accessible role="img" aria-label={accessibilityLabel} style={styles.frame}>
      {face}
    </View>
  );
});
