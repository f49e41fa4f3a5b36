import { Banner } from "@fantamates/ui";
import Repeat from "lucide-react-native/icons/repeat";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

export function CarriedOverNote(): ReactNode {
  const { t } = useTranslation();
  return (
    <Banner
      icon={Repeat}
      title={t("lineups.carriedOver.title")}
      message={t("lineups.carriedOver.message")}
    />
  );
}
