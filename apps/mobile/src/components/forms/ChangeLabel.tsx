import { useTranslation } from "react-i18next";

import { Icon, Text } from "@/components/ui";
import { getTextScale } from "@/theme";

const MAX_TEXT_SCALE_WITH_WORD = 1.3;

/** Ends a row that reopens a picker. With large text it is an icon, which leaves the row's width to the value. */
export function ChangeLabel() {
  const { t } = useTranslation("forms");
  if (getTextScale() > MAX_TEXT_SCALE_WITH_WORD)
    return <Icon name="create-outline" size={26} color="accentText" />;
  return (
    <Text variant="bodyStrong" color="accentText">
      {t("change")}
    </Text>
  );
}
