import { Row, RowGroup, Section, Skeleton } from "@fantamates/ui";
import { openURL } from "expo-linking";
import Mail from "lucide-react-native/icons/mail";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useApiQuery } from "../../../data/account-queries";
import { useSharing } from "../../../device/sharing/use-sharing";
import { QueryView } from "../../../shell/QueryView";

export function Operator(): ReactNode {
  const { t } = useTranslation();
  const { copy } = useSharing();
  return (
    <Section title={t("privacy.operator.title")}>
      <QueryView query={useApiQuery("getOperator")} loading={<Skeleton rows={1} />}>
        {({ name, email }) => (
          <RowGroup>
            <Row
              icon={Mail}
              title={name}
              subtitle={t("privacy.operator.contact", { email })}
              chevron
              // A phone with no mail app refuses the link.
              onPress={() => openURL(`mailto:${email}`).catch(() => copy(email))}
            />
          </RowGroup>
        )}
      </QueryView>
    </Section>
  );
}
