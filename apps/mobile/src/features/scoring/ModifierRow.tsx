import { Mark, Row, type RowProps } from "@fantamates/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { ActiveModifier } from "./modifier-words";

interface ModifierRowProps extends Omit<RowProps, "title" | "leading"> {
  modifier: ActiveModifier;
}

export function ModifierRow({ modifier, ...row }: ModifierRowProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Row
      leading={<Mark text={t(`scoring.marks.${modifier}`)} />}
      title={t(`scoring.modifiers.${modifier}`)}
      {...row}
    />
  );
}
