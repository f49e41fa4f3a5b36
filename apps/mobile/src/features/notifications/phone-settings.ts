import type { PhoneSwitches } from "@fantamates/domain/rules/notices/phone-reminders";
import { skipToken, useQuery, useQueryClient } from "@tanstack/react-query";
import { useStore } from "zustand";

import type { ReminderPermission } from "../../ports/reminder-scheduler";
import { useRuntime } from "../../state/runtime";

const PERMISSION_KEY = [{ device: "reminderPermission" }];

interface PermissionControl {
  /** Undefined until it is known, and where the platform cannot schedule reminders. */
  permission: ReminderPermission | undefined;
  ask: () => Promise<void>;
}

export function useReminderPermission(): PermissionControl {
  const { reminders } = useRuntime().services;
  const queryClient = useQueryClient();
  const { data } = useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: reminders?.permission ?? skipToken,
  });
  return {
    permission: data,
    async ask() {
      queryClient.setQueryData(PERMISSION_KEY, await reminders?.askPermission());
    },
  };
}

export function usePhoneSwitches(): [PhoneSwitches, (changes: Partial<PhoneSwitches>) => void] {
  const { device } = useRuntime();
  const switches = useStore(device, (state) => state.phoneReminders);
  return [switches, (changes) => device.setState({ phoneReminders: { ...switches, ...changes } })];
}
