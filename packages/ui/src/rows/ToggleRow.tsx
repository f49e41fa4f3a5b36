import { YStack } from "@tamagui/stacks";
import Check from "lucide-react-native/icons/check";
import type { ReactNode } from "react";

import { Icon } from "../basics/Icon";
import { Tappable } from "../basics/Tappable";
import { RowContent, type RowContentProps, rowStyle } from "./Row";

interface ToggleProps extends RowContentProps {
  value: boolean;
  onChange: (value: boolean) => unknown;
  disabled?: boolean;
}

interface ToggleRowProps extends ToggleProps {
  role: "checkbox" | "switch";
  children: ReactNode;
}

function ToggleRow({
  role,
  value,
  onChange,
  disabled,
  children,
  ...shown
}: ToggleRowProps): ReactNode {
  return (
    <Tappable
      role={role}
      label={shown.title}
      checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={rowStyle}
    >
      <RowContent {...shown} />
      <YStack opacity={disabled ? 0.45 : 1}>{children}</YStack>
    </Tappable>
  );
}

export function CheckRow(props: ToggleProps): ReactNode {
  return (
    <ToggleRow role="checkbox" {...props}>
      <YStack
        width={26}
        height={26}
        alignItems="center"
        justifyContent="center"
        borderRadius={7}
        borderWidth={1.5}
        borderColor={props.value ? "$action" : "$edge"}
        backgroundColor={props.value ? "$action" : "$page"}
      >
        {props.value && <Icon icon={Check} size={18} color="onAction" />}
      </YStack>
    </ToggleRow>
  );
}

export function SwitchRow(props: ToggleProps): ReactNode {
  return (
    <ToggleRow role="switch" {...props}>
      <YStack
        width={46}
        padding={3}
        borderRadius={14}
        alignItems={props.value ? "flex-end" : "flex-start"}
        backgroundColor={props.value ? "$action" : "$edge"}
      >
        <YStack width={22} height={22} borderRadius={11} backgroundColor="$onNavy" />
      </YStack>
    </ToggleRow>
  );
}
