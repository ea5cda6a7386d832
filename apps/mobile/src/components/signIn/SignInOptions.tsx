import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";

import { createNonceQuery } from "@/api/account";
import { ApiError } from "@/api/errors";
import { getErrorMessage } from "@/api/getErrorMessage";
import { Notice, Skeleton, SkeletonGroup, Text } from "@/components/ui";
import { useSignIn } from "@/hooks/account/useAccountMutations";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useServices } from "@/providers/ServicesProvider";
import { createStyles, radius, spacing, touchTarget, useTheme } from "@/theme";

/** The provider buttons, with the offline, loading and failure states of a sign-in. */
export function SignInOptions() {
  const { t } = useTranslation(["signIn", "common"]);
  const { colors } = useTheme();
  const styles = useStyles();
  const { api, apiUrl, webUrl, SignInButtons } = useServices();
  const isOnline = useIsOnline();
  const nonceQuery = useQuery(createNonceQuery(api));
  const signIn = useSignIn();
  const [failureMessage, setFailureMessage] = useState<string>();

  function handleFailure(error: unknown): void {
    setFailureMessage(error instanceof ApiError ? getErrorMessage(error) : t("providerFailed"));
    // The failed attempt may have consumed the nonce.
    void nonceQuery.refetch();
  }

  if (!isOnline) return <Notice icon="cloud-offline-outline" message={t("offline")} />;
  if (signIn.isPending || signIn.isSuccess) {
    return (
      <View accessible role="status" style={styles.progress}>
        <ActivityIndicator aria-hidden color={colors.accentText} />
        <Text variant="cardTitle">{t("signingIn")}</Text>
      </View>
    );
  }
  if (nonceQuery.isError) {
    const action = { label: t("common:actions.retry"), onPress: () => void nonceQuery.refetch() };
    return (
      <Notice
        icon="alert-circle-outline"
        tone="danger"
        message={getErrorMessage(nonceQuery.error)}
        action={action}
      />
    );
  }
  if (nonceQuery.isPending) {
    return (
      <SkeletonGroup>
        <Skeleton height={touchTarget.primary} borderRadius={radius.lg} />
        <Skeleton height={touchTarget.primary} borderRadius={radius.lg} />
      </SkeletonGroup>
    );
  }
  return (
    <View style={styles.buttons}>
      {failureMessage ? (
        <View accessible role="alert">
          <Notice icon="alert-circle-outline" tone="danger" message={failureMessage} />
        </View>
      ) : null}
      <SignInButtons
        apiUrl={apiUrl}
        webUrl={webUrl}
        nonce={nonceQuery.data.nonce}
        onCredential={(credential) => signIn.mutate(credential, { onError: handleFailure })}
        onError={handleFailure}
      />
    </View>
  );
}

const useStyles = createStyles(() => ({
  buttons: { gap: spacing.md },
  progress: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.md,
    minHeight: 2 * touchTarget.primary + spacing.md
  }
}));
