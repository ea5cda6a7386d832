import { useTranslation } from "react-i18next";

import { ExternalLinkRow } from "@/components/help/ExternalLinkRow";
import { Card, Screen, Text } from "@/components/ui";
import { goBack } from "@/utilities/navigation/goBack";

const CREDITS = [
  {
    key: "googleMaps",
    icon: "map-outline",
    title: "Google Maps",
    url: "https://maps.google.com/help/terms_maps/"
  },
  { key: "geoNames", icon: "location-outline", title: "GeoNames", url: "https://www.geonames.org/" },
  {
    key: "timeZones",
    icon: "time-outline",
    title: "Timezone Boundary Builder",
    url: "https://github.com/evansiroky/timezone-boundary-builder"
  },
  {
    key: "ipGeolocation",
    icon: "globe-outline",
    title: "IP Geolocation by DB-IP",
    url: "https://db-ip.com/"
  },
  {
    key: "manrope",
    icon: "text-outline",
    title: "Manrope",
    url: "https://fonts.google.com/specimen/Manrope"
  },
  { key: "ionicons", icon: "shapes-outline", title: "Ionicons", url: "https://ionic.io/ionicons" }
] as const;

export function CreditsScreen() {
  const { t } = useTranslation("help");
  return (
    <Screen title={t("credits.title")} onBack={goBack}>
      <Text variant="lead" color="textMuted">
        {t("credits.introduction")}
      </Text>
      <Card>
        {CREDITS.map(({ key, ...credit }) => (
          <ExternalLinkRow key={key} {...credit} subtitle={t(`credits.${key}`)} />
        ))}
      </Card>
    </Screen>
  );
}
