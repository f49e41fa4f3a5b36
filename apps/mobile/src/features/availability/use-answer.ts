import type { TeamEvent } from "@fantamates/domain/contract/events/event";
import type { Answer } from "@fantamates/domain/rules/availability";
import { useTranslation } from "react-i18next";

import { type QueuedWrite, useQueuedWrite, useQueuedWrites } from "../../data/queued-writes";
import { useHasPassed } from "../../data/server-time";
import { useFormat } from "../../i18n/format";
import { eventTitle, type Titled } from "../events/event-title";

export type AskedEvent = Titled & Pick<TeamEvent, "id" | "startsAt" | "status">;

interface Answerer {
  id: string;
  answer: Answer | null;
}

interface MemberAnswer extends QueuedWrite<"setAvailability"> {
  answer: Answer | null;
  /** Tells this event from the others on a screen. */
  eventName: string;
}

/** A member's answer as this device knows it, sent through the outbox. */
export function useAnswer(event: AskedEvent, member: Answerer): MemberAnswer {
  const { t } = useTranslation();
  const eventName = `${eventTitle(t, event)}, ${useFormat().day(event.startsAt)}`;
  const write = useQueuedWrite(
    "setAvailability",
    { eventId: event.id, memberId: member.id },
    { title: eventName, screen: `/event/${event.id}` },
  );
  return { ...write, eventName, answer: (write.body ?? member).answer };
}

export function useIsOpenToAnswers({ startsAt, status }: AskedEvent): boolean {
  return !useHasPassed(startsAt) && status === "scheduled";
}

/** These people, with the answers that this device has given since they were fetched. */
export function useLatestAnswers<Person extends Answerer>(
  eventId: string,
  people: Person[],
): Person[] {
  const given = new Map(
    useQueuedWrites("setAvailability")
      .filter(({ params }) => params.eventId === eventId)
      .map(({ params, body: { answer, reason = null } }) => [params.memberId, { answer, reason }]),
  );
  return people.map((person) => ({ ...person, ...given.get(person.id) }));
}
