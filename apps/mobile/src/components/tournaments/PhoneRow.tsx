import { useLocales } from "expo-localization";
import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/ui";
import { openExternalUrl } from "@/services/links/openExternalUrl";
import { formatPhoneNumber } from "@/utilities/tournaments/formatPhoneNumber";

export function PhoneRow({ e164Number }: { e164Number: string }) {
  const { t } = useTranslation("tournaments");
  const [deviceLocale] = useLocales();
  return (
    <ListRow
      icon="call-outline"
      title={formatPhoneNumber(e164Number, deviceLocale?.regionCode)}
      subtitle={t("callOrganizer")}
      hasChevron
      onPress={() => openExternalUrl(`tel:${e164Number}`)}
    />
  );
}
