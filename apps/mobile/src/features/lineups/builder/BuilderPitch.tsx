import type { Role } from "@fantamates/domain/rules/roles";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { LineupPitch } from "../LineupPitch";
import { doubtAbout } from "./builder-words";
import { PickSheet } from "./PickSheet";
import type { Builder } from "./use-builder";
import { useLineup } from "./use-lineup";

interface BuilderPitchProps {
  builder: Builder;
  onFill: (role: Role | null) => void;
}

export function BuilderPitch({ builder, onFill }: BuilderPitchProps): ReactNode {
  const { t } = useTranslation();
  const { lineup } = useLineup(builder);
  const [openId, setOpenId] = useState<string>();
  const opened = builder.players.find(({ id }) => id === openId);
  return (
    <>
      <LineupPitch
        lineup={lineup}
        people={builder.players}
        slots={{ rules: builder.settings, onFill }}
        describe={(player) => ({
          value: String(player.cost),
          warning: doubtAbout(t, player),
          onPress: () => setOpenId(player.id),
        })}
      />
      {opened && (
        <PickSheet builder={builder} player={opened} onClose={() => setOpenId(undefined)} />
      )}
    </>
  );
}
