import { LIMITS } from "@fantamates/domain/rules/limits";
import { Chip, space, XStack } from "@fantamates/ui";
import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";

import { useFormat } from "../../i18n/format";

interface VoteButtonsProps {
  vote: number | null;
  onVote: (vote: number) => void;
}

const { min, max, step } = LIMITS.vote;
const USUAL = { lowest: 5.5, highest: 7.5 };
// Seven buttons would each be narrower than a thumb.
const USUAL_WHEN_NARROW = { lowest: 5.5, highest: 7 };
const ROOM_FOR_SEVEN = 360;

/** The usual votes, slid along just far enough to show an unusual one. */
function votesAround(vote: number, { lowest, highest }: typeof USUAL): number[] {
  const shift = Math.min(0, vote - lowest) + Math.max(0, vote - highest);
  const length = (highest - lowest) / step + 1;
  return Array.from({ length }, (_, index) => lowest + shift + index * step);
}

export function VoteButtons({ vote, onVote }: VoteButtonsProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const usual = useWindowDimensions().width < ROOM_FOR_SEVEN ? USUAL_WHEN_NARROW : USUAL;
  const lower = (vote ?? usual.lowest) - step;
  const higher = (vote ?? usual.highest) + step;

  return (
    <XStack gap={space.xs}>
      <Chip
        grow
        iconOnly
        icon={Minus}
        label={t("ratings.lower")}
        disabled={lower < min}
        onPress={() => onVote(lower)}
      />
      {votesAround(vote ?? usual.lowest, usual).map((offered) => (
        <Chip
          key={offered}
          grow
          label={format.number(offered)}
          selected={offered === vote}
          onPress={() => onVote(offered)}
        />
      ))}
      <Chip
        grow
        iconOnly
        icon={Plus}
        label={t("ratings.higher")}
        disabled={higher > max}
        onPress={() => onVote(higher)}
      />
    </XStack>
  );
}
