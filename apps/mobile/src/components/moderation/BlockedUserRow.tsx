import { useTranslation } from "react-i18next";

import { unblockUser, type PublicUser } from "@/api/moderation";
import { Avatar, Button, ListRow } from "@/components/ui";
import { useBlockMutation } from "@/hooks/moderation/useBlockMutation";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useApi } from "@/providers/ServicesProvider";
import { showToast } from "@/services/toast";

export function BlockedUserRow({ user }: { user: PublicUser }) {
  const { t } = useTranslation("moderation");
  const api = useApi();
  const isOnline = useIsOnline();
  const { mutate, isPending } = useBlockMutation(
    () => unblockUser(api, user.id),
    () => showToast(t("blockedPlayers.unblocked", { name: user.displayName }))
  );
  return (
    <ListRow
      title={user.displayName}
      leading={<Avatar name={user.displayName} size={44} />}
      trailing={
        <Button
          variant="plain"
          label={t("blockedPlayers.unblock")}
          onPress={mutate}
          isLoading={isPending}
          isDisabled={!isOnline}
        />
      }
    />
  );
}
