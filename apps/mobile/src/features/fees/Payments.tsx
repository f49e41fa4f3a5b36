import type { MemberFee, Payment } from "@fantamates/domain/contract/fees/schemas";
import { Card, Row, RowGroup, Section, Text } from "@fantamates/ui";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { useMembership } from "../../data/membership";
import { useFormat } from "../../i18n/format";
import { PaymentSheet } from "./PaymentSheet";

export function Payments({ fee }: { fee: MemberFee }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { isAdmin } = useMembership().member;
  const [opened, setOpened] = useState<Payment>();

  return (
    <Section title={t("fees.payments.title")}>
      {fee.payments.length === 0 ? (
        <Card>
          <Text color="$muted">{t("fees.payments.none")}</Text>
        </Card>
      ) : (
        <RowGroup>
          {fee.payments.map((payment) => (
            <Row
              key={payment.id}
              title={format.calendarDate(payment.paidOn)}
              subtitle={payment.note}
              trailing={<Text variant="strong">{format.money(payment.amount, fee.currency)}</Text>}
              chevron={isAdmin}
              onPress={isAdmin ? () => setOpened(payment) : undefined}
            />
          ))}
        </RowGroup>
      )}
      {opened && <PaymentSheet fee={fee} payment={opened} onClose={() => setOpened(undefined)} />}
    </Section>
  );
}
