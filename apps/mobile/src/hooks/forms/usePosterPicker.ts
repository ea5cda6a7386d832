import { useState } from "react";
import type { UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { pickPoster } from "@/services/files/pickPoster";
import type { TournamentFormValues } from "@/utilities/forms/tournamentForm";

const MAX_POSTER_BYTES = 2 * 1024 * 1024;

/**
 * Picks and resizes a poster into the form. A refused picture leaves the current poster in place.
 * A form must not submit while `isPicking`, because it does not hold the new poster yet.
 */
export function usePosterPicker({ setValue }: Pick<UseFormReturn<TournamentFormValues>, "setValue">) {
  const { t } = useTranslation("forms");
  const [isPicking, setIsPicking] = useState(false);
  const [errorCode, setErrorCode] = useState<"poster_too_large" | "poster_unreadable">();

  async function pickAndStorePoster(): Promise<void> {
    setIsPicking(true);
    setErrorCode(undefined);
    try {
      const poster = await pickPoster();
      if (poster && poster.byteCount > MAX_POSTER_BYTES) setErrorCode("poster_too_large");
      else if (poster) setValue("poster", poster.uri, { shouldDirty: true, shouldValidate: true });
    } catch {
      setErrorCode("poster_unreadable");
    }
    setIsPicking(false);
  }

  return {
    openPicker: () => void pickAndStorePoster(),
    isPicking,
    error: errorCode && t(`errors.${errorCode}`)
  };
}

export type PosterPicker = ReturnType<typeof usePosterPicker>;
