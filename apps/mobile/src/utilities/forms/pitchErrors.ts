import { t } from "i18next";

import { ZOOM } from "@/utilities/map/viewport";

import { MAX_ADDRESS_LENGTH, MAX_PITCH_NAME_LENGTH, type Pitch } from "./pitch";

export interface PitchErrors {
  pin?: string;
  pitchName?: string;
  address?: string;
}

function findTextError(
  text: string,
  maxLength: number,
  requiredMessage: string | undefined
): string | undefined {
  if (text.trim() === "") return requiredMessage;
  return text.trim().length > maxLength ? t("forms:errors.too_long") : undefined;
}

export function findPitchErrors(
  { pitchName, address }: Pick<Pitch, "pitchName" | "address">,
  { zoom, isNameRequired }: { zoom: number; isNameRequired: boolean }
): PitchErrors {
  const nameMessage = isNameRequired ? t("forms:errors.pitch_name_required") : undefined;
  return {
    pin: zoom < ZOOM.town ? t("forms:errors.pin_imprecise") : undefined,
    pitchName: findTextError(pitchName, MAX_PITCH_NAME_LENGTH, nameMessage),
    address: findTextError(address, MAX_ADDRESS_LENGTH, t("forms:errors.address_required"))
  };
}
