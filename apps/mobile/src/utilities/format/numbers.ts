import { t } from "i18next";

import { getFormatLocale } from "@/i18n/locale";

/** "1.2 km", or "27 km" from 10 km on. */
export function formatDistance(distanceKm: number): string {
  const maximumFractionDigits = distanceKm < 10 ? 1 : 0;
  return `${distanceKm.toLocaleString(getFormatLocale(), { maximumFractionDigits })}\u00a0km`;
}

interface EntryFee {
  entryFee: number;
  entryFeeUnit: "team" | "player";
  currency: string;
}

/** "€15 / team", "€7.50 / player" or "Free" */
export function formatEntryFee({ entryFee, entryFeeUnit, currency }: EntryFee): string {
  if (entryFee === 0) return t("entryFee.free");
  const amount = entryFee.toLocaleString(getFormatLocale(), {
    style: "currency",
    currency,
    minimumFractionDigits: Number.isInteger(entryFee) ? 0 : 2,
    maximumFractionDigits: 2
  });
  return t(`entryFee.${entryFeeUnit}`, { amount });
}
