import { Button, DestructiveButton, space, useToast, Wrap, YStack } from "@fantamates/ui";
import { useMutation } from "@tanstack/react-query";
import ImagePlus from "lucide-react-native/icons/image-plus";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useApiAction, useApiMutation } from "../../data/account-queries";
import { useAction } from "../../data/actions";
import { useMe } from "../../data/me";
import { pickAvatarPhoto } from "../../device/images/pick-avatar-photo";
import { OwnAvatar } from "./OwnAvatar";

export function AvatarEditor(): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const hasPhoto = useMe().user.avatarUrl !== null;
  const upload = useApiMutation("setAvatar");
  const remove = useApiAction("removeAvatar");
  const replace = useAction(
    useMutation({
      async mutationFn(picking: Promise<Uint8Array | null>) {
        const body = await picking;
        if (!body) return;
        await upload.mutateAsync({ body });
        toast(t("avatars.saved"));
      },
    }),
  );

  return (
    <YStack alignItems="center" gap={space.lg} paddingVertical={space.lg}>
      <OwnAvatar size={112} />
      <Wrap justifyContent="center" columnGap={space.page}>
        <Button
          variant="secondary"
          compact
          icon={ImagePlus}
          label={t(hasPhoto ? "avatars.change" : "avatars.add")}
          // A browser opens its file dialog only from within the tap itself.
          onPress={() => replace.run(pickAvatarPhoto())}
          busy={replace.isPending}
        />
        {hasPhoto && (
          <DestructiveButton
            compact
            label={t("avatars.remove")}
            question={{ title: t("avatars.removeQuestion") }}
            onConfirm={remove.run}
            busy={remove.isPending}
          />
        )}
      </Wrap>
    </YStack>
  );
}
