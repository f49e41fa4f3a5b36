import type { BuilderPlayer } from "@fantamates/domain/contract/lineups/schemas";
import { Button, Icon, RowGroup, Sheet, Wrap } from "@fantamates/ui";
import Check from "lucide-react-native/icons/check";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ACTIVE_MODIFIERS } from "../../scoring/modifier-words";
import { ModifierRow } from "../../scoring/ModifierRow";
import { withModifier, withPickToggled } from "./lineup-edits";
import { useModifierLine } from "./modifier-line";
import { PlayerFacts } from "./PlayerRow";
import type { Builder } from "./use-builder";
import { useLineup } from "./use-lineup";

interface PickSheetProps {
  builder: Builder;
  player: BuilderPlayer;
  onClose: () => void;
}

/** What can be done with a player on the pitch. */
export function PickSheet({ builder, player, onClose }: PickSheetProps): ReactNode {
  const { t } = useTranslation();
  const { settings, edit } = builder;
  const { lineup } = useLineup(builder);
  const lineFor = useModifierLine(settings.modifiers);
  const carried = lineup.modifierTarget === player.id ? lineup.modifier : "none";
  const apply: Builder["edit"] = (change) => {
    edit(change);
    onClose();
  };

  return (
    <Sheet open title={player.name} onClose={onClose}>
      <Wrap>
        <PlayerFacts player={player} />
      </Wrap>
      <RowGroup>
        {ACTIVE_MODIFIERS.map((modifier) => (
          <ModifierRow
            key={modifier}
            modifier={modifier}
            subtitle={lineFor(modifier, player)}
            highlight={modifier === carried}
            trailing={modifier === carried && <Icon icon={Check} color="action" />}
            onPress={() =>
              apply((current) =>
                withModifier(current, modifier === carried ? "none" : modifier, player.id),
              )
            }
          />
        ))}
      </RowGroup>
      <Button
        variant="destructive"
        label={t("lineups.takeOff")}
        onPress={() => apply((current) => withPickToggled(current, player.id))}
      />
    </Sheet>
  );
}
