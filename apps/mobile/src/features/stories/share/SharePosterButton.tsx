import { IconButton, MainAction, Sheet, useToast } from "@fantamates/ui";
import Share2 from "lucide-react-native/icons/share-2";
import { useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { sharePicture } from "../../../device/pictures";
import { Poster, type PosterProps } from "./Poster";

/** Shows the picture first, so that people see what they are about to send. */
export function SharePosterButton({
  label,
  ...poster
}: PosterProps & { label: string }): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const picture = useRef<View>(null);
  const [isOpen, setOpen] = useState(false);

  async function share(): Promise<void> {
    if (!picture.current) return;
    try {
      const outcome = await sharePicture(picture.current, `${poster.overline} ${poster.title}.png`);
      if (outcome === "saved") toast(t("stories.share.saved"));
    } catch {
      toast(t("stories.share.failed"), "bad");
    }
  }

  return (
    <>
      <IconButton icon={Share2} label={label} onPress={() => setOpen(true)} />
      <Sheet
        open={isOpen}
        title={label}
        onClose={() => setOpen(false)}
        footer={<MainAction icon={Share2} label={t("stories.share.picture")} onPress={share} />}
      >
        <View ref={picture} collapsable={false}>
          <Poster {...poster} />
        </View>
      </Sheet>
    </>
  );
}
