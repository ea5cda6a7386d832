import { useTranslation } from "react-i18next";

import { blockUser, type PublicUser } from "@/api/moderation";
import { ConfirmSheet, type SheetController } from "@/components/ui";
import { useBlockMutation } from "@/hooks/moderation/useBlockMutation";
import { useApi } from "@/providers/ServicesProvider";
import { showToast } from "@/services/toast";

interface BlockSheetProps {
  user: PublicUser;
  sheet: SheetController;
  onBlocked?: () => void;
}

export function BlockSheet({ user, sheet, onBlocked }: BlockSheetProps) {
  const { t } = useTranslation(["moderation", "common"]);
  const api = useApi();
  const name = user.displayName;
  const { mutate, isPending } = useBlockMutation(
    () => blockUser(api, user.id),
    () => {
      showToast(t("block.done", { name }));
      sheet.close();
      // Not deferred: the refetch of a blocked organizer's game answers 404, which unmounts this sheet.
      onBlocked?.();
    }
  );
  return (
    <ConfirmSheet
      {...sheet.sheetProps}
      title={t("block.title", { name })}
      message={t("block.message")}
      confirm={{
        label: t("block.confirm"),
        onPress: () => mutate(undefined, { onError: sheet.close }),
        isLoading: isPending
      }}
      dismissLabel={t("common:actions.cancel")}
    />
  );
}
