import type { Invitee } from "@fantamates/domain/contract/events/schemas";
import { LIMITS } from "@fantamates/domain/rules/limits";
import { Button, Row, Sheet, TextField } from "@fantamates/ui";
import MessageSquareLock from "lucide-react-native/icons/message-square-lock";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { type AskedEvent, useAnswer } from "./use-answer";

interface ReasonRowProps {
  event: AskedEvent;
  me: Pick<Invitee, "id" | "answer" | "reason">;
}

export function ReasonRow({ event, me }: ReasonRowProps): ReactNode {
  const { t } = useTranslation();
  const { answer, send, refusedBody } = useAnswer(event, me);
  const [isOpen, setIsOpen] = useState(false);
  const [typed, setTyped] = useState<string>();
  const text = typed ?? refusedBody?.reason ?? me.reason ?? "";

  async function save(): Promise<void> {
    setIsOpen(false);
    const reason = text.replace(/\s+/g, " ").trim() || null;
    if ((await send({ answer, reason })) !== "failed") setTyped(undefined);
  }

  return (
    <>
      <Row
        icon={MessageSquareLock}
        title={t(me.reason ? "availability.reason.yours" : "availability.reason.add")}
        subtitle={me.reason ?? t("availability.reason.private")}
        chevron
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        open={isOpen}
        title={t("availability.reason.yours")}
        onClose={() => setIsOpen(false)}
        footer={<Button label={t("common.save")} onPress={save} />}
      >
        <TextField
          autoFocus
          label={t("availability.reason.label")}
          hint={t("availability.reason.private")}
          maxLength={LIMITS.shortText}
          value={text}
          onChange={setTyped}
          onSubmitEditing={() => void save()}
        />
      </Sheet>
    </>
  );
}
