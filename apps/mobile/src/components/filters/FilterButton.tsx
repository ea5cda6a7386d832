import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconButton, Text } from "@/components/ui";
import { useActiveFilters } from "@/hooks/map/useActiveFilters";
import { createStyles, radius } from "@/theme";
import { countActiveFilters } from "@/utilities/filters/filters";

export function FilterButton({ isFloating, onPress }: { isFloating: boolean; onPress: () => void }) {
  const { t } = useTranslation("filters");
  const styles = useStyles();
  const activeCount = countActiveFilters(useActiveFilters());
  return (
    <View>
      <IconButton
        variant={isFloating ? "floating" : "outlined"}
        icon="options-outline"
        label={activeCount > 0 ? t("buttonWithCount", { count: activeCount }) : t("title")}
        onPress={onPress}
      />
      {activeCount > 0 && (
        <View aria-hidden pointerEvents="none" style={styles.badge}>
          <Text variant="label" color="onAccent" maxScale={1}>
            {activeCount}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  badge: {
    position: "absolute",
    top: -4,
    right: -4,
    alignItems: "center",
    justifyContent: "center",
    width: 22,
    height: 22,
    backgroundColor: colors.accent,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radius.pill
  }
}));
