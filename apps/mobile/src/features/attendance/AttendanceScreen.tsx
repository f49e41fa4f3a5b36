import type { AttendanceSheet, Attendee } from "@fantamates/domain/contract/attendance/schemas";
import {
  Badge,
  Banner,
  Button,
  CheckRow,
  DestructiveButton,
  GroupedList,
  MainAction,
  Text,
  useIsCramped,
} from "@fantamates/ui";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useRefresh } from "../../data/refresh";
import { useTeamAction, useTeamQuery } from "../../data/team-queries";
import { useErrorText } from "../../i18n/error-text";
import { useFormat } from "../../i18n/format";
import { dotted } from "../../i18n/phrases";
import { QueryScreen } from "../../shell/QueryScreen";
import { StackScreen } from "../../shell/StackScreen";
import { PersonTag } from "../desk/PersonTag";
import { MemberAvatar } from "../roster/MemberAvatar";
import { RegisterTools } from "./RegisterTools";
import { type Register, useRegister } from "./use-register";

function AttendeeRow({ member, register }: { member: Attendee; register: Register }): ReactNode {
  const { t } = useTranslation();
  const mark = register.markOf(member);
  const { answer } = member;
  return (
    <CheckRow
      leading={<MemberAvatar member={member} />}
      title={member.name}
      subtitle={
        <>
          {mark !== null && (
            <Text variant="caption">{t(mark ? "attendance.present" : "attendance.absent")}</Text>
          )}
          {answer && (
            <Badge
              label={t(`attendance.answers.${answer}`)}
              tone={answer === "in" ? "good" : "bad"}
            />
          )}
          {member.joinedLater && <Badge label={t("attendance.joinedLater")} />}
          <PersonTag person={member} />
        </>
      }
      value={mark ?? false}
      onChange={(present) => register.mark([member], () => present)}
    />
  );
}

function WayBack({ eventId, register }: { eventId: string; register: Register }): ReactNode {
  const { t } = useTranslation();
  const clear = useTeamAction("clearAttendance");
  if (register.state === "unsaved")
    return <Button variant="quiet" label={t("attendance.discard")} onPress={register.discard} />;
  if (register.state !== "saved") return null;
  return (
    <DestructiveButton
      label={t("attendance.clear")}
      question={{ title: t("attendance.confirmClear"), message: t("attendance.clearEffect") }}
      busy={clear.isPending}
      onConfirm={() => clear.run({ eventId })}
      onDone={register.discard}
    />
  );
}

function LoadedAttendance({ sheet }: { sheet: AttendanceSheet }): ReactNode {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const { training, members } = sheet;
  const register = useRegister(sheet);
  const isCramped = useIsCramped();
  const tools = <RegisterTools members={members} register={register} />;
  const refusal = register.refusal && <Banner tone="bad" message={errorText(register.refusal)} />;

  function whyBlocked(): string | null {
    if (training.cancelled) return t("errors.attendance_training_cancelled");
    if (register.state === "unsaved" || register.isSaving) return null;
    return t(register.state === "blank" ? "attendance.tickFirst" : "attendance.noChanges");
  }

  return (
    <StackScreen
      title={t("attendance.title")}
      subtitle={dotted(useFormat().dayAndTime(training.startsAt), training.place)}
      backTo={`/event/${training.id}`}
      top={!isCramped && tools}
      footer={
        <MainAction
          label={t("attendance.save")}
          blockedBy={whyBlocked()}
          busy={register.isSaving}
          onPress={register.save}
        />
      }
      scroll={false}
    >
      <GroupedList
        sections={[{ key: "members", data: members }]}
        keyOf={({ id }) => id}
        renderItem={(member) => <AttendeeRow member={member} register={register} />}
        above={
          isCramped ? (
            <>
              {refusal}
              {tools}
            </>
          ) : (
            refusal
          )
        }
        below={<WayBack eventId={training.id} register={register} />}
        onRefresh={useRefresh()}
      />
    </StackScreen>
  );
}

export function AttendanceScreen(): ReactNode {
  const { t } = useTranslation();
  const { eventId } = useLocalSearchParams<{ eventId: string }>();
  const query = useTeamQuery("getAttendance", { eventId });
  return (
    <QueryScreen title={t("attendance.title")} query={query}>
      {(sheet) => <LoadedAttendance sheet={sheet} />}
    </QueryScreen>
  );
}
