import { t } from "i18next";
import { Linking } from "react-native";

import { showErrorToast } from "@/services/toast";

/** Hands `url` to another app, or to a new browser tab. A tablet may have no app for `tel:` or `sms:`. */
export function openExternalUrl(url: string): void {
  Linking.openURL(url).catch(() => showErrorToast(t("games:detail.noAppForLink")));
}
