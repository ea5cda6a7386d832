import { valibotResolver } from "@hookform/resolvers/valibot";
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from "react-hook-form";
import type { GenericSchema } from "valibot";

/** A form whose schema is rebuilt for each validation, because rules depend on the pitch and on the clock. */
export function useSchemaForm<Values extends FieldValues, Output>(
  defaultValues: DefaultValues<Values>,
  createSchema: (values: Values) => GenericSchema<Values, Output>
): UseFormReturn<Values, unknown, Output> {
  return useForm<Values, unknown, Output>({
    defaultValues,
    resolver: (values, context, options) => valibotResolver(createSchema(values))(values, context, options)
  });
}
