import { useAdConsent } from "@/hooks/ads/useAdConsent";

import { MakerBanner } from "./MakerBanner";
import { PartnerBanner } from "./PartnerBanner";

export function AdBanner() {
  return useAdConsent().adConsent === "granted" ? <PartnerBanner /> : <MakerBanner />;
}
