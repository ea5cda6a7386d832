import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { unblockUser, type PublicUser } from "@/api/moderation";
import { Avatar, Button, ListRow } from "@/components/ui";
import { useBlockMutation } from "@/hooks/moderation/useBlockMutation";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useApi } from "@/providers/ServicesProvider";
import { showToast } from "@/services/toast";
import { createStyles, getTextScale } from "@/theme";

export function BlockedUserRow({ user }: { user: PublicUser }) {
  const { t } = useTranslation("moderation");
  const styles = useStyles();
  const api = useApi();
  const isOnline = useIsOnline();
  const { mutate, isPending } = useBlockMutation(
    () => unblockUser(api, user.id),
    () => showToast(t("blockedPlayers.unblocked", { name: user.displayName }))
  );
  return (
    <View style={styles.row}>
      <View style={styles.user}>
        <ListRow title={user.displayName} leading={<Avatar name={user.displayName} size={44} />} />
      </View>
      <Button
        variant="plain"
        label={t("blockedPlayers.unblock")}
        onPress={mutate}
        isLoading={isPending}
        isDisabled={!isOnline}
      />
    </View>
  );
}

const useStyles = createStyles(() => ({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", justifyContent: "flex-end" },
  // With large text the button wraps to its own line, so that the name does not break inside a word.
  user: { flexGrow: 1, flexShrink: 1, flexBasis: 150 * getTextScale() }
}));
