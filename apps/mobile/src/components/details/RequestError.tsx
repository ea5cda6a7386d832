import { getErrorMessage } from "@/api/getErrorMessage";
import { FieldError } from "@/components/ui";

/** A failed request inside a sheet, which would cover a toast. */
export function RequestError({ error }: { error: Error | null }) {
  return error && <FieldError message={getErrorMessage(error)} />;
}
