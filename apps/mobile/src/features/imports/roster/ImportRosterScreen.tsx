import type { QueryInput } from "@fantamates/domain/contract/calls";
import type { RosterPreview } from "@fantamates/domain/contract/imports/schemas";
import { TextField } from "@fantamates/ui";
import Users from "lucide-react-native/icons/users";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { useApi } from "../../../data/api";
import { useMembership } from "../../../data/membership";
import { useFilePreview } from "../file-preview";
import { ImportStart } from "../ImportStart";
import { RosterReview } from "./RosterReview";

export function ImportRosterScreen(): ReactNode {
  const { t } = useTranslation();
  const api = useApi();
  const teamId = useMembership().team.id;
  const [pasted, setPasted] = useState("");
  const source = useFilePreview<QueryInput<"previewRoster">, RosterPreview>((body, query) =>
    api.previewRoster({ teamId, body, query }),
  );

  const hasTyped = pasted.trim() !== "";
  const preview = source.shown?.preview;
  if (preview) return <RosterReview key={preview.sheet} {...{ source, preview, hasTyped }} />;

  const readList = {
    label: t("imports.roster.readList"),
    onPress: () =>
      source.open({
        name: t("imports.roster.pastedList"),
        bytes: new TextEncoder().encode(pasted),
      }),
  };
  return (
    <ImportStart
      subject="roster"
      icon={Users}
      source={source}
      action={hasTyped ? readList : undefined}
      hasTyped={hasTyped}
    >
      <TextField
        multiline
        numberOfLines={6}
        autoCorrect={false}
        label={t("imports.roster.paste")}
        placeholder={t("imports.roster.pasteExample")}
        value={pasted}
        onChange={setPasted}
      />
    </ImportStart>
  );
}
