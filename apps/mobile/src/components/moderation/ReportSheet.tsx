import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { sendReport, type Report, type ReportTarget } from "@/api/moderation";
import { RequestError } from "@/components/details/RequestError";
import { Button, FieldError, Sheet, Text, TextField, type SheetController } from "@/components/ui";
import { useApi } from "@/providers/ServicesProvider";
import { showToast } from "@/services/toast";

import { ReportReasonPicker } from "./ReportReasonPicker";

const MAX_COMMENT_LENGTH = 500;

/** Keeps an unsent reason and comment when it is closed. */
export function ReportSheet({ target, sheet }: { target: ReportTarget; sheet: SheetController }) {
  const { t } = useTranslation("moderation");
  const api = useApi();
  const [reason, setReason] = useState<Report["reason"] | null>(null);
  const [comment, setComment] = useState("");
  const [isReasonMissing, setIsReasonMissing] = useState(false);
  const { mutate, isPending, error } = useMutation({
    mutationFn: (report: Report) => sendReport(api, report),
    meta: { hasOwnErrorDisplay: true },
    onSuccess() {
      showToast(t("report.sent"));
      sheet.closeThen(() => {
        setReason(null);
        setComment("");
      });
    }
  });

  function submitReport(): void {
    setIsReasonMissing(reason === null);
    if (reason) mutate({ ...target, reason, comment: comment.trim() || null });
  }

  return (
    <Sheet
      {...sheet.sheetProps}
      title={t(`report.title.${target.targetType}`)}
      footer={
        <>
          {isReasonMissing && !reason && <FieldError message={t("report.reasonRequired")} />}
          <RequestError error={error} />
          <Button label={t("report.send")} onPress={submitReport} isLoading={isPending} />
        </>
      }
    >
      <Text color="textMuted">{t("report.message")}</Text>
      <ReportReasonPicker value={reason} onChange={setReason} />
      <TextField
        label={t("report.commentLabel")}
        multiline
        maxLength={MAX_COMMENT_LENGTH}
        value={comment}
        onChangeText={setComment}
      />
    </Sheet>
  );
}
