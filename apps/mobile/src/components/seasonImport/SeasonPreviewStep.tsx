import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { FlatList, View } from "react-native";

import { invalidateListings } from "@/api/queryKeys";
import {
  importSeason,
  previewSeason,
  type SeasonFields,
  type SeasonImportResult,
  type SeasonPreview
} from "@/api/seasonImport";
import { FormScreen } from "@/components/forms/FormScreen";
import { useApi } from "@/providers/ServicesProvider";
import { requireSignIn } from "@/services/session/requireSignIn";
import { createStyles, layout, spacing } from "@/theme";

import { SeasonFileCard } from "./SeasonFileCard";
import { SeasonRowCard } from "./SeasonRowCard";
import { countRows, SeasonSummary } from "./SeasonSummary";

/** A preview and the request that gave it, which the import repeats exactly. */
export interface CheckedSeason {
  fields: SeasonFields;
  preview: SeasonPreview;
}

interface SeasonPreviewStepProps extends CheckedSeason {
  fileName: string;
  /** Null goes back to the form. */
  onChange: (season: CheckedSeason | null) => void;
  onImported: (result: SeasonImportResult) => void;
}

export function SeasonPreviewStep({
  fields,
  preview,
  fileName,
  onChange,
  onImported
}: SeasonPreviewStepProps) {
  const { t } = useTranslation("seasonImport", { keyPrefix: "preview" });
  const styles = useStyles();
  const api = useApi();
  const queryClient = useQueryClient();
  const previewMutation = useMutation({
    mutationFn: (nextFields: SeasonFields) => previewSeason(api, nextFields),
    onSuccess: (nextPreview, nextFields) => onChange({ fields: nextFields, preview: nextPreview })
  });
  const importMutation = useMutation({
    mutationFn: () => importSeason(api, fields),
    onSuccess: (result) => onImported(result),
    onSettled: () => invalidateListings(queryClient)
  });

  const validCount = countRows(preview, "valid");
  const submitButton = {
    label: t("submit", { count: validCount }),
    isDisabled: validCount === 0,
    isLoading: importMutation.isPending || previewMutation.isPending,
    onPress: () => requireSignIn(() => importMutation.mutate())
  };
  const rowsWithProblemsFirst = [
    ...preview.rows.filter(({ status }) => status === "invalid"),
    ...preview.rows.filter(({ status }) => status !== "invalid")
  ];
  const header = (
    <View style={styles.header}>
      <SeasonFileCard
        fileName={fileName}
        subtitle={fields.pitchName || fields.address}
        onChange={() => onChange(null)}
      />
      <SeasonSummary
        preview={preview}
        onChangeDateOrder={(dateOrder) => previewMutation.mutate({ ...fields, dateOrder })}
      />
    </View>
  );
  return (
    <FormScreen
      title={t("title")}
      hasUnsavedChanges={validCount > 0}
      submitButton={submitButton}
      isScrollable={false}
    >
      <FlatList
        data={rowsWithProblemsFirst}
        keyExtractor={({ rowNumber }) => String(rowNumber)}
        renderItem={({ item }) => <SeasonRowCard row={item} preview={preview} />}
        ListHeaderComponent={header}
        contentContainerStyle={styles.list}
      />
    </FormScreen>
  );
}

const useStyles = createStyles(() => ({
  list: { paddingHorizontal: layout.gutter, paddingVertical: spacing.sm },
  header: { gap: spacing.md, paddingBottom: spacing.md }
}));
