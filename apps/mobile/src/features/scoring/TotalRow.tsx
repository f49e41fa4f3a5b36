import { Figure, Row } from "@fantamates/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useFormat } from "../../i18n/format";

export function TotalRow({ points }: { points: number | null }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const title = t("scoring.total");
  return (
    <Row
      highlight
      title={title}
      label={title}
      trailing={<Figure value={format.points(points)} />}
    />
  );
}
