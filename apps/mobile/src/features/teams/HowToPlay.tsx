import { Row, RowGroup, Section } from "@fantamates/ui";
import Shirt from "lucide-react-native/icons/shirt";
import Star from "lucide-react-native/icons/star";
import Trophy from "lucide-react-native/icons/trophy";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

const STAGES = [
  ["pick", Shirt],
  ["score", Star],
  ["climb", Trophy],
] as const;

export function HowToPlay(): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t("teams.howToPlay.title")}>
      <RowGroup>
        {STAGES.map(([stage, icon]) => (
          <Row
            key={stage}
            icon={icon}
            title={t(`teams.howToPlay.${stage}.title`)}
            subtitle={t(`teams.howToPlay.${stage}.hint`)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
