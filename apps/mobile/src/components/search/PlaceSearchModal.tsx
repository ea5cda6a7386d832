import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView, Modal, ScrollView, View, type TextInput } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { MIN_SEARCH_LENGTH, type PlaceResult } from "@/api/placeSearch";
import { IconButton } from "@/components/ui";
import { addRecentSearch } from "@/stores/recentSearchesStore";
import { createStyles, layout, spacing } from "@/theme";
import type { Coordinates } from "@/utilities/geo/coordinates";

import { RecentSearches } from "./RecentSearches";
import { SearchInput } from "./SearchInput";
import { SearchResults } from "./SearchResults";

interface PlaceSearchModalProps {
  isVisible: boolean;
  /** Results near this point rank higher. Only its coarse cell is sent. */
  biasCenter?: Coordinates | null;
  /** Called after `onClose`. */
  onSelect: (result: PlaceResult) => void;
  onClose: () => void;
}

/** The one as-you-type search of the map, the pitch picker and the Places tab. */
export function PlaceSearchModal({ isVisible, ...props }: PlaceSearchModalProps) {
  return isVisible ? <PlaceSearch {...props} /> : null;
}

function PlaceSearch({ biasCenter, onSelect, onClose }: Omit<PlaceSearchModalProps, "isVisible">) {
  const { t } = useTranslation(["search", "common"]);
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const inputRef = useRef<TextInput>(null);
  const [text, setText] = useState("");

  function selectResult(result: PlaceResult) {
    addRecentSearch(result);
    onClose();
    // iOS cannot present the caller's next sheet in the frame that dismisses this modal.
    requestAnimationFrame(() => onSelect(result));
  }

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={t("inputLabel")}
      onRequestClose={onClose}
      // Android does not open the keyboard for `autoFocus` inside a modal.
      onShow={() => inputRef.current?.focus()}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.screen, { paddingTop: insets.top + spacing.md }]}
      >
        <View style={[styles.column, styles.header]}>
          <IconButton icon="chevron-back" label={t("common:actions.back")} onPress={onClose} />
          <SearchInput ref={inputRef} value={text} onChange={setText} />
        </View>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.column,
            { paddingVertical: spacing.md, paddingBottom: insets.bottom + spacing.md }
          ]}
        >
          {text.trim().length < MIN_SEARCH_LENGTH ? (
            <RecentSearches onSelect={selectResult} />
          ) : (
            <SearchResults text={text.trim()} biasCenter={biasCenter} onSelect={selectResult} />
          )}
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  column: {
    alignSelf: "center",
    gap: spacing.md,
    width: "100%",
    maxWidth: layout.contentMaxWidth,
    paddingHorizontal: layout.gutter
  },
  header: { flexDirection: "row", alignItems: "center" }
}));
