import type { MemberFee } from "@fantamates/domain/contract/fees/schemas";
import { Row, RowGroup, Section, Text } from "@fantamates/ui";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useFormat } from "../../i18n/format";

/** A debt stays in its own season, so each row opens that season's fee. */
export function Arrears({ fee: { arrears, member } }: { fee: MemberFee }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  if (arrears.length === 0) return null;
  return (
    <Section title={t("fees.arrears")}>
      <RowGroup>
        {arrears.map(({ season, amount, currency }) => (
          <Row
            key={season.id}
            title={t("fees.ofSeason", { season: season.label })}
            trailing={
              <Text variant="strong" color="$bad">
                {format.money(amount, currency)}
              </Text>
            }
            chevron
            onPress={() => router.push(`/manage/fees/${member.id}?seasonId=${season.id}`)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
