import type { MedicalCheck, MemberMedical } from "@fantamates/domain/contract/medical/schemas";
import { Row, RowGroup, Section } from "@fantamates/ui";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { useMembership } from "../../data/membership";
import { useFormat } from "../../i18n/format";
import { CheckSheet } from "./CheckSheet";

export function CheckHistory({
  medical: { member, checks },
}: {
  medical: MemberMedical;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { isAdmin } = useMembership().member;
  const [opened, setOpened] = useState<MedicalCheck>();
  if (checks.length === 0) return null;

  function describe({ expiresOn, note }: MedicalCheck): string {
    const validity = t("medical.validUntil", { date: format.calendarDate(expiresOn) });
    return note ? `${validity}\n${note}` : validity;
  }

  return (
    <Section title={t("medical.history")}>
      <RowGroup>
        {checks.map((check) => (
          <Row
            key={check.id}
            title={t("medical.checkedOn", { date: format.calendarDate(check.checkDate) })}
            subtitle={describe(check)}
            chevron={isAdmin}
            onPress={isAdmin ? () => setOpened(check) : undefined}
          />
        ))}
      </RowGroup>
      {opened && (
        <CheckSheet memberId={member.id} check={opened} onClose={() => setOpened(undefined)} />
      )}
    </Section>
  );
}
