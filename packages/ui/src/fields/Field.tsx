import { XStack, YStack } from "@tamagui/stacks";
import { Children, type ReactNode } from "react";
import { useWindowDimensions } from "react-native";

import { Text } from "../basics/Text";
import { space } from "../theme/measures";

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string | null;
}

interface FieldFrameProps extends FieldProps {
  /** The id by which the control names its hint or error as its description. */
  noteId?: string;
  children: ReactNode;
}

export function Field({ label, hint, error, noteId, children }: FieldFrameProps): ReactNode {
  return (
    <YStack gap={5} paddingBottom={3}>
      <Text variant="label">{label}</Text>
      {children}
      {error ? (
        <Text id={noteId} variant="label" color="$bad" role="alert">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text id={noteId} variant="caption">
          {hint}
        </Text>
      ) : null}
    </YStack>
  );
}

export function FieldRow({ children }: { children: ReactNode }): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <XStack flexWrap="wrap" gap={space.md}>
      {Children.map(children, (field) =>
        field ? (
          <YStack flexGrow={1} flexShrink={1} flexBasis={150 * fontScale}>
            {field}
          </YStack>
        ) : null,
      )}
    </XStack>
  );
}
