import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Sheet, type SheetLifecycle } from "@/components/ui";

import { PlaceForm, type PlaceDraft } from "./PlaceForm";

interface SavePlaceSheetProps extends SheetLifecycle {
  place: PlaceDraft | null;
}

export function SavePlaceSheet({ place, ...lifecycle }: SavePlaceSheetProps) {
  const { t } = useTranslation("places");
  // The last place stays on screen while the sheet slides out.
  const [shownPlace, setShownPlace] = useState(place);
  if (place && place !== shownPlace) setShownPlace(place);
  if (!shownPlace) return null;
  return (
    <Sheet {...lifecycle} title={t("id" in shownPlace ? "form.editTitle" : "form.addTitle")}>
      <PlaceForm place={shownPlace} onDone={lifecycle.onClose} />
    </Sheet>
  );
}
