import { Row, RowGroup } from "@fantamates/ui";
import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import Download from "lucide-react-native/icons/download";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import Trash from "lucide-react-native/icons/trash";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useAction } from "../../../data/actions";
import { useApi } from "../../../data/api";
import { saveFile } from "../../../device/files";

export function OwnDataRows(): ReactNode {
  const { t } = useTranslation();
  const api = useApi();
  const download = useAction(
    useMutation({
      async mutationFn() {
        const contents = JSON.stringify(await api.downloadOwnData(), null, 2);
        await saveFile({ name: "fantamates.json", mimeType: "application/json", contents });
      },
    }),
  );

  return (
    <RowGroup>
      <Row
        icon={ShieldCheck}
        title={t("privacy.title")}
        subtitle={t("privacy.subtitle")}
        chevron
        onPress={() => router.push("/privacy")}
      />
      <Row
        icon={Download}
        title={t("privacy.download.title")}
        subtitle={t(download.isPending ? "privacy.download.busy" : "privacy.download.hint")}
        onPress={() => download.isPending || download.run()}
      />
      <Row
        icon={Trash}
        title={t("privacy.delete.title")}
        destructive
        chevron
        onPress={() => router.push("/account/delete")}
      />
    </RowGroup>
  );
}
