import { randomUUID } from "expo-crypto";
import { useState } from "react";

/** One key for the life of a form, so that a retry after a timeout creates the item once. */
export function useIdempotencyKey(): string {
  return useState(randomUUID)[0];
}
