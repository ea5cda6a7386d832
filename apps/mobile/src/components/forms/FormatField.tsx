import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";

import type { Schemas } from "@/api/client";
import { Section } from "@/components/ui";
import { createStyles, getTextScale } from "@/theme";
import { FORMATS } from "@/utilities/filters/filters";

import { FormatTile } from "./FormatTile";

/** The narrowest window in which the five French labels fit on one row at the default text size. */
const SINGLE_ROW_MIN_WIDTH = 375;

export function FormatField({ onChange }: { onChange?: (format: Schemas["PlayFormat"]) => void }) {
  const { t } = useTranslation("forms");
  const styles = useStyles();
  const { field } = useController<{ format: Schemas["PlayFormat"] }>({ name: "format" });
  const isWrapped = useWindowDimensions().width < SINGLE_ROW_MIN_WIDTH * getTextScale();

  function selectFormat(format: Schemas["PlayFormat"]): void {
    if (format === field.value) return;
    field.onChange(format);
    onChange?.(format);
  }

  return (
    <Section title={t("format")}>
      <View role="radiogroup" aria-label={t("format")} style={styles.tiles}>
        {FORMATS.map((format) => (
          <FormatTile
            key={format}
            format={format}
            isSelected={format === field.value}
            isWrapped={isWrapped}
            onPress={() => selectFormat(format)}
          />
        ))}
      </View>
    </Section>
  );
}

const useStyles = createStyles(() => ({ tiles: { flexDirection: "row", flexWrap: "wrap", gap: 6 } }));
