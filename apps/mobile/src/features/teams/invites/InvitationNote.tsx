import { codeInLink } from "@fantamates/domain/rules/invite-code";
import { Banner } from "@fantamates/ui";
import Ticket from "lucide-react-native/icons/ticket";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { useApiQuery } from "../../../data/account-queries";
import { useRuntime } from "../../../state/runtime";

/** Tells a stranger who followed an invite link why they are asked for an account. */
export function InvitationNote(): ReactNode {
  const { t } = useTranslation();
  const destination = useStore(useRuntime().device, (device) => device.destination);
  const code = codeInLink(destination?.href ?? "") ?? "";
  const { data: team } = useApiQuery("getInvitation", { query: { code } }, { enabled: !!code });
  if (!team) return null;
  return <Banner tone="good" icon={Ticket} message={t("invites.note", { team: team.name })} />;
}
