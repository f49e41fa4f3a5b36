import type { Todos } from "@fantamates/domain/contract/desk/schemas";
import { MEDICAL_WARNINGS } from "@fantamates/domain/rules/medical";
import type { LucideIcon } from "@fantamates/ui";
import type { TFunction } from "i18next";
import ClipboardCheck from "lucide-react-native/icons/clipboard-check";
import HeartPulse from "lucide-react-native/icons/heart-pulse";
import Megaphone from "lucide-react-native/icons/megaphone";
import Star from "lucide-react-native/icons/star";
import UserCheck from "lucide-react-native/icons/user-check";
import Wallet from "lucide-react-native/icons/wallet";

import type { Format } from "../../i18n/format";
import { dotted } from "../../i18n/phrases";
import { sumsText } from "../fees/fee-text";
import { matchTitle } from "../matches/match-words";

export interface TodoItem {
  icon: LucideIcon;
  title: string;
  detail: string;
  action: string;
  href: string;
}

// An imported season of past matches must not push the menu out of reach.
const MOST_OF_A_KIND = 3;

const EVENT_TODOS = [
  {
    kind: "rate",
    list: "matchesToRate",
    icon: Star,
    hrefOf: (id: string) => `/match/${id}/ratings`,
  },
  {
    kind: "callup",
    list: "callupsToSend",
    icon: Megaphone,
    hrefOf: (id: string) => `/match/${id}/callups`,
  },
  {
    kind: "attendance",
    list: "trainingsToRecord",
    icon: ClipboardCheck,
    hrefOf: (id: string) => `/event/${id}/attendance`,
  },
] as const;

function eventItems(todos: Todos, t: TFunction, format: Format): TodoItem[] {
  return EVENT_TODOS.flatMap(({ kind, list, icon, hrefOf }) =>
    todos[list].slice(0, MOST_OF_A_KIND).map((event) => ({
      icon,
      title: t(`desk.todo.${kind}`),
      detail: dotted(event.opponent && matchTitle(t, event), format.dayAndTime(event.startsAt)),
      action: t(`desk.todo.${kind}Action`),
      href: hrefOf(event.id),
    })),
  );
}

function claimItems({ pendingClaims: count }: Todos, t: TFunction): TodoItem[] {
  if (count === 0) return [];
  return [
    {
      icon: UserCheck,
      title: t("desk.todo.claims", { count }),
      detail: t("desk.todo.claimsDetail"),
      action: t("desk.todo.claimsAction"),
      href: "/manage/claims",
    },
  ];
}

function medicalItems({ medicals }: Todos, t: TFunction): TodoItem[] {
  const statuses = MEDICAL_WARNINGS.filter((status) => medicals[status] > 0);
  if (statuses.length === 0) return [];
  return [
    {
      icon: HeartPulse,
      title: t("desk.todo.medical"),
      detail: statuses
        .map((status) => t(`desk.todo.${status}`, { count: medicals[status] }))
        .join(" · "),
      action: t("desk.todo.medicalAction"),
      href: "/manage/medical",
    },
  ];
}

function feeItems({ fees }: Todos, t: TFunction, format: Format): TodoItem[] {
  if (fees.debtors === 0) return [];
  return [
    {
      icon: Wallet,
      title: t("desk.todo.fees", { amount: sumsText(fees.owed, format) }),
      detail: t("desk.todo.debtors", { count: fees.debtors }),
      action: t("desk.todo.feesAction"),
      href: "/manage/fees?show=owing",
    },
  ];
}

/** The most pressing first. Claims lead, or a call-up would list those people twice. */
export function todoItems(todos: Todos, t: TFunction, format: Format): TodoItem[] {
  return [claimItems, eventItems, medicalItems, feeItems].flatMap((items) =>
    items(todos, t, format),
  );
}
