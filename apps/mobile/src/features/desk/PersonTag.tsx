import type { Person } from "@fantamates/domain/contract/desk/person";
import { Badge } from "@fantamates/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

/** Why someone is treated unlike the rest of the roster, if they are. */
export function PersonTag({ person }: { person: Person & { exempt?: boolean } }): ReactNode {
  const { t } = useTranslation();
  if (!person.active) return <Badge label={t("desk.tags.left")} />;
  if (person.isStaff) return <Badge label={t("desk.tags.staff")} />;
  return person.exempt ? <Badge label={t("desk.tags.exempt")} /> : null;
}
