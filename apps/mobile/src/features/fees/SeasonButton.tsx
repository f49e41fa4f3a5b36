import type { TeamFees } from "@fantamates/domain/contract/fees/schemas";
import { Button, ChoiceSheet } from "@fantamates/ui";
import CalendarRange from "lucide-react-native/icons/calendar-range";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

interface SeasonButtonProps {
  fees: TeamFees;
  onChoose: (seasonId: string) => void;
}

export function SeasonButton({
  fees: { season, seasons },
  onChoose,
}: SeasonButtonProps): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  if (seasons.length < 2) return null;
  return (
    <>
      <Button
        variant="quiet"
        compact
        icon={CalendarRange}
        label={t("fees.season")}
        onPress={() => setOpen(true)}
      />
      <ChoiceSheet
        open={open}
        title={t("fees.season")}
        options={seasons.map(({ id, label }) => ({ value: id, label }))}
        value={season.id}
        onChoose={onChoose}
        onClose={() => setOpen(false)}
      />
    </>
  );
}
