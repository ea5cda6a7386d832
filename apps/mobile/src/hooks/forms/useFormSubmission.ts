import { useMutation } from "@tanstack/react-query";
import { useEffect, useEffectEvent } from "react";
import type { FieldValues, Path, UseFormReturn } from "react-hook-form";
import { Keyboard } from "react-native";

import { ApiError, hasErrorStatus } from "@/api/errors";
import { getErrorMessage } from "@/api/getErrorMessage";
import { requireSignIn } from "@/services/session/requireSignIn";
import { showErrorToast } from "@/services/toast";
import { listFieldMessages, type FieldMessage } from "@/utilities/forms/fieldMessages";

interface FormSubmissionOptions<Values extends FieldValues, Output, Result> {
  form: UseFormReturn<Values, unknown, Output>;
  send: (output: Output) => Promise<Result>;
  /** Runs after the render in which `isSent` turned true, so a discard guard is already off. */
  onSent: (result: Result, output: Output) => void;
  describeRefusal?: (error: ApiError) => FieldMessage[];
}

/** Validates, signs a visitor in, sends, and shows each refusal beside its field or else as a toast. */
export function useFormSubmission<Values extends FieldValues, Output, Result>({
  form,
  send,
  onSent,
  describeRefusal = listFieldMessages
}: FormSubmissionOptions<Values, Output, Result>) {
  const mutation = useMutation({
    mutationFn: (output: Output) => send(output),
    meta: { hasOwnErrorDisplay: true }
  });

  function showError(error: Error): void {
    const messages = error instanceof ApiError ? describeRefusal(error) : [];
    const fieldMessages = messages.filter(({ name }) => name in form.getValues());
    if (fieldMessages.length === 0) showErrorToast(getErrorMessage(error));
    fieldMessages.forEach(({ name, message }, index) =>
      form.setError(name as Path<Values>, { message }, { shouldFocus: index === 0 })
    );
  }

  function sendSignedIn(output: Output): void {
    Keyboard.dismiss();
    requireSignIn(() =>
      mutation.mutate(output, {
        onError: (error) => (hasErrorStatus(error, 401) ? sendSignedIn(output) : showError(error))
      })
    );
  }

  const notifySent = useEffectEvent(() => {
    if (mutation.isSuccess) onSent(mutation.data, mutation.variables);
  });
  useEffect(() => notifySent(), [mutation.isSuccess]);

  return {
    submit: () => void form.handleSubmit(sendSignedIn)(),
    isSending: mutation.isPending,
    isSent: mutation.isSuccess
  };
}
