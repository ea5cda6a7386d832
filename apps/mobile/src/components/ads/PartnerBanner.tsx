import { useQuery } from "@tanstack/react-query";
import { Image } from "expo-image";

import { IconTile } from "@/components/ui";
import { getLanguage } from "@/i18n/locale";
import { useServices } from "@/providers/ServicesProvider";
import { openExternalUrl } from "@/services/links/openExternalUrl";
import { createStyles, radius } from "@/theme";

import { BANNER_PICTURE_SIZE, BannerRow } from "./BannerRow";
import { MakerBanner } from "./MakerBanner";

const AD_TIMEOUT_MS = 5_000;
const AD_REFRESH_MS = 2 * 60_000;

/** The only caller of `AdSource`. Unmounting it aborts its request and discards its ad. */
export function PartnerBanner() {
  const styles = useStyles();
  const { source } = useServices().ads;
  const language = getLanguage();
  const { data: ad, isSuccess } = useQuery({
    queryKey: ["ad", language],
    queryFn: ({ signal }) =>
      source.fetchAd({ language, signal: AbortSignal.any([signal, AbortSignal.timeout(AD_TIMEOUT_MS)]) }),
    gcTime: 0,
    staleTime: AD_REFRESH_MS,
    refetchInterval: AD_REFRESH_MS,
    retry: false
  });

  if (!isSuccess || !ad) return <MakerBanner />;
  const picture = ad.imageUrl ? (
    <Image source={ad.imageUrl} accessibilityLabel="" style={styles.image} />
  ) : (
    <IconTile icon="megaphone" tone="tournament" size={BANNER_PICTURE_SIZE} />
  );
  return (
    <BannerRow picture={picture} title={ad.title} body={ad.body} onPress={() => openExternalUrl(ad.url)} />
  );
}

const useStyles = createStyles(() => ({
  image: { width: BANNER_PICTURE_SIZE, height: BANNER_PICTURE_SIZE, borderRadius: radius.md }
}));
