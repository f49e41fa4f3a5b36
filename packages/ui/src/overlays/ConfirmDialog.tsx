import { YStack } from "@tamagui/stacks";
import type { ReactNode } from "react";
import { ScrollView } from "react-native";

import { Text } from "../basics/Text";
import { Button } from "../controls/Button";
import { Surface } from "../layout/Card";
import { radius, space } from "../theme/measures";
import { useUi } from "../theme/ui-context";
import { DialogLayer } from "./DialogLayer";
import type { OpenQuestion } from "./OverlayProvider";
import { Scrim } from "./Scrim";

export function ConfirmDialog(question: OpenQuestion): ReactNode {
  const { title, message, confirmLabel, cancelLabel, destructive, answer } = question;
  const { labels } = useUi();
  const cancel = (): void => answer(false);

  return (
    <DialogLayer title={title} onClose={cancel}>
      <YStack flex={1} alignItems="center" justifyContent="center" padding={space.page}>
        <Scrim onPress={cancel} />
        <Surface
          width="100%"
          maxWidth={360}
          maxHeight="85%"
          gap={space.page}
          padding={space.page}
          borderRadius={radius.feature}
          backgroundColor="$page"
        >
          <ScrollView contentContainerStyle={{ gap: space.sm }}>
            <Text variant="heading" role="heading" aria-level={2}>
              {title}
            </Text>
            {message ? <Text color="$muted">{message}</Text> : null}
          </ScrollView>
          {/* Cancel comes first, so that it takes the focus and a stray Enter destroys nothing. */}
          <YStack flexDirection="column-reverse" gap={space.sm}>
            <Button variant="secondary" label={cancelLabel ?? labels.cancel} onPress={cancel} />
            <Button
              variant={destructive ? "danger" : "primary"}
              label={confirmLabel}
              onPress={() => answer(true)}
            />
          </YStack>
        </Surface>
      </YStack>
    </DialogLayer>
  );
}
