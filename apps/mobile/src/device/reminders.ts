import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import type { ReminderPermission, ReminderScheduler } from "../ports/reminder-scheduler";
import { takeTurns } from "./turns";

const CHANNEL_ID = "reminders";

function asPermission({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): ReminderPermission {
  if (granted) return "granted";
  return canAskAgain ? "askable" : "denied";
}

const onOpen: ReminderScheduler["onOpen"] = (handler) => {
  function open(response: Notifications.NotificationResponse | null): void {
    const { teamId, path } = response?.notification.request.content.data ?? {};
    if (typeof teamId !== "string" || typeof path !== "string") return;
    Notifications.clearLastNotificationResponse();
    handler({ teamId, path });
  }
  open(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(open);
  return () => subscription.remove();
};

const replaceAll: ReminderScheduler["replaceAll"] = async (reminders, channelName) => {
  await Notifications.cancelAllScheduledNotificationsAsync();
  if (Platform.OS === "android") {
    const importance = Notifications.AndroidImportance.HIGH;
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, { name: channelName, importance });
  }
  for (const { title, body, at, teamId, path } of reminders) {
    await Notifications.scheduleNotificationAsync({
      content: { title, body, sound: true, data: { teamId, path } },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: at,
        channelId: CHANNEL_ID,
      },
    });
  }
};

export function createReminderScheduler(): ReminderScheduler {
  // Without a handler, a reminder that falls due while the app is open is not shown.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });
  // Two plans written at once would leave both on the phone.
  const inTurn = takeTurns();

  return {
    onOpen,
    permission: () => Notifications.getPermissionsAsync().then(asPermission),
    askPermission: () => Notifications.requestPermissionsAsync().then(asPermission),
    replaceAll: (reminders, channelName) => inTurn(() => replaceAll(reminders, channelName)),
    clear: () =>
      inTurn(async () => {
        await Notifications.cancelAllScheduledNotificationsAsync();
        await Notifications.dismissAllNotificationsAsync();
      }),
  };
}
