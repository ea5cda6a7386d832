import { router } from "expo-router";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { DisplayNameForm } from "@/components/account/DisplayNameForm";
import { SignInHero } from "@/components/signIn/SignInHero";
import { SignInOptions } from "@/components/signIn/SignInOptions";
import { Button, Screen, Text } from "@/components/ui";
import { settlePendingAction } from "@/services/session/requireSignIn";
import { useSessionUser } from "@/stores/sessionStore";
import { createStyles, spacing } from "@/theme";
import { goBack } from "@/utilities/navigation/goBack";

export function SignInScreen() {
  const { t } = useTranslation(["signIn", "help"]);
  const styles = useStyles();
  const user = useSessionUser();
  const isComplete = user?.needsDisplayName === false;

  useEffect(() => {
    if (isComplete) goBack();
  }, [isComplete]);
  useEffect(() => settlePendingAction, []);

  return (
    <Screen title={t("title")} onClose={goBack}>
      {user?.needsDisplayName ? (
        <View style={styles.column}>
          <SignInHero title={t("name.title")} message={t("name.message")} />
          <DisplayNameForm submitLabel={t("name.submit")} />
        </View>
      ) : (
        <View style={[styles.column, styles.fullHeight]}>
          <View style={styles.heroArea}>
            <SignInHero icon="people-outline" title={t("heading")} message={t("message")} />
          </View>
          <SignInOptions />
          <View>
            <Text variant="secondary" color="textMuted" isCentered>
              {t("privacyNote")}
            </Text>
            <Button variant="plain" label={t("help:privacy.title")} onPress={() => router.push("/privacy")} />
          </View>
        </View>
      )}
    </Screen>
  );
}

const useStyles = createStyles(() => ({
  column: { alignSelf: "center", gap: spacing.xl, width: "100%", maxWidth: 400 },
  fullHeight: { flexGrow: 1 },
  heroArea: { flexGrow: 1, justifyContent: "center" }
}));
