import { YStack } from "@tamagui/stacks";
import CloudOff from "lucide-react-native/icons/cloud-off";
import type { ReactNode } from "react";

import type { Action } from "../basics/Tappable";
import { EmptyState } from "./EmptyState";
import { toneIcons } from "./tone-icons";

interface ErrorStateProps {
  title: string;
  message?: string;
  offline?: boolean;
  action: Action;
}

export function ErrorState({ offline, ...state }: ErrorStateProps): ReactNode {
  return (
    <YStack role="alert">
      <EmptyState
        icon={offline ? CloudOff : toneIcons.bad}
        tone={offline ? "warning" : "bad"}
        {...state}
      />
    </YStack>
  );
}
