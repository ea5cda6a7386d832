import { useState } from "react";
import { useTranslation } from "react-i18next";

import { pickPoster } from "@/services/files/pickPoster";

const MAX_POSTER_BYTES = 2 * 1024 * 1024;

/** Picks and resizes a poster. A picture that is refused leaves the current poster in place. */
export function usePosterPicker(onPick: (uri: string) => void) {
  const { t } = useTranslation("forms");
  const [isPicking, setIsPicking] = useState(false);
  const [errorCode, setErrorCode] = useState<"poster_too_large" | "poster_unreadable">();

  async function pick(): Promise<void> {
    setIsPicking(true);
    setErrorCode(undefined);
    try {
      const poster = await pickPoster();
      if (poster && poster.byteCount > MAX_POSTER_BYTES) setErrorCode("poster_too_large");
      else if (poster) onPick(poster.uri);
    } catch {
      setErrorCode("poster_unreadable");
    }
    setIsPicking(false);
  }

  return { openPicker: () => void pick(), isPicking, error: errorCode && t(`errors.${errorCode}`) };
}
