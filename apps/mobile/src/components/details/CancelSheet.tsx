import { useState } from "react";
import { useTranslation } from "react-i18next";

import { cancelGame } from "@/api/games";
import { gameKeys, tournamentKeys } from "@/api/queryKeys";
import { cancelTournament } from "@/api/tournaments";
import { ConfirmSheet, TextField, type SheetController } from "@/components/ui";
import { useDetailMutation } from "@/hooks/details/useDetailMutation";
import { useApi } from "@/providers/ServicesProvider";
import { NAMESPACES, type DetailItem } from "@/utilities/details/detailItem";

import { RequestError } from "./RequestError";

const MAX_REASON_LENGTH = 200;

export function CancelSheet({ item, sheet }: { item: DetailItem; sheet: SheetController }) {
  const { t } = useTranslation(["games", "tournaments"]);
  const api = useApi();
  const [reason, setReason] = useState("");
  const namespace = NAMESPACES[item.kind];
  const [itemKeys, cancelItem] =
    item.kind === "game" ? [gameKeys, cancelGame] : [tournamentKeys, cancelTournament];
  const { mutate, isPending, error, reset } = useDetailMutation({
    queryKey: itemKeys.detail(item.id),
    sendRequest: () => cancelItem(api, item.id, reason.trim() || null),
    onSuccess: sheet.close,
    hasOwnErrorDisplay: true
  });
  return (
    <ConfirmSheet
      {...sheet.sheetProps}
      onClosed={reset}
      title={t(`${namespace}:cancel.title`)}
      message={t(`${namespace}:cancel.message`)}
      confirm={{ label: t(`${namespace}:cancel.confirm`), onPress: mutate, isLoading: isPending }}
      dismissLabel={t(`${namespace}:cancel.dismiss`)}
    >
      <TextField
        label={t("detail.reasonLabel")}
        placeholder={t("detail.reasonPlaceholder")}
        maxLength={MAX_REASON_LENGTH}
        returnKeyType="done"
        value={reason}
        onChangeText={setReason}
      />
      <RequestError error={error} />
    </ConfirmSheet>
  );
}
