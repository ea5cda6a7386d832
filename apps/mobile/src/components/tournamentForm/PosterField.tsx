import { Image } from "expo-image";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { FieldSection } from "@/components/forms/FieldSection";
import { PickFileButton } from "@/components/forms/PickFileButton";
import { Button, Card } from "@/components/ui";
import type { PosterPicker } from "@/hooks/forms/usePosterPicker";
import { createStyles, radius, spacing } from "@/theme";
import type { TournamentFormValues } from "@/utilities/forms/tournamentForm";

export function PosterField({ picker: { openPicker, isPicking, error } }: { picker: PosterPicker }) {
  const { t } = useTranslation("forms", { keyPrefix: "poster" });
  const styles = useStyles();
  const {
    field: { ref, value: uri, onChange },
    fieldState
  } = useController<TournamentFormValues, "poster">({ name: "poster" });
  return (
    <FieldSection title={t("section")} ref={ref} error={error ?? fieldState.error?.message}>
      {uri ? (
        <Card style={styles.card}>
          <Image
            source={uri}
            accessible
            accessibilityLabel={t("preview")}
            contentFit="contain"
            style={styles.image}
          />
          <View style={styles.actions}>
            <Button
              variant="secondary"
              icon="image-outline"
              label={t("replace")}
              isLoading={isPicking}
              onPress={openPicker}
            />
            <Button
              variant="secondary"
              icon="trash-outline"
              label={t("remove")}
              onPress={() => onChange(null)}
            />
          </View>
        </Card>
      ) : (
        <PickFileButton
          icon="image-outline"
          label={isPicking ? t("preparing") : t("add")}
          hint={t("addHint")}
          isLoading={isPicking}
          onPress={openPicker}
        />
      )}
    </FieldSection>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { flexDirection: "row", flexWrap: "wrap", alignItems: "center" },
  image: { width: 108, height: 148, borderRadius: radius.md, backgroundColor: colors.surfaceSecondary },
  actions: { flexGrow: 1, gap: spacing.sm }
}));
