import { useRef, useState, type Ref } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView, ScrollView, View, type TextInput } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { MIN_SEARCH_LENGTH, type PlaceResult } from "@/api/placeSearch";
import { IconButton, ModalWindow } from "@/components/ui";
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
  /** Called once the modal has left the screen, so it can open a sheet. */
  onSelect: (result: PlaceResult) => void;
  onClose: () => void;
}

/** The one as-you-type search of the map, the pitch picker and the Places tab. */
export function PlaceSearchModal({ isVisible, biasCenter, onSelect, onClose }: PlaceSearchModalProps) {
  const { t } = useTranslation("search");
  const inputRef = useRef<TextInput>(null);
  const selectedResult = useRef<PlaceResult | null>(null);

  function selectResult(result: PlaceResult): void {
    addRecentSearch(result);
    selectedResult.current = result;
    onClose();
  }

  function reportSelection(): void {
    if (selectedResult.current) onSelect(selectedResult.current);
    selectedResult.current = null;
  }

  return (
    <ModalWindow
      isVisible={isVisible}
      aria-label={t("inputLabel")}
      onRequestClose={onClose}
      onClosed={reportSelection}
      // Android does not open the keyboard for `autoFocus` inside a modal.
      onShow={() => inputRef.current?.focus()}
    >
      <PlaceSearch inputRef={inputRef} biasCenter={biasCenter} onSelect={selectResult} onClose={onClose} />
    </ModalWindow>
  );
}

interface PlaceSearchProps extends Omit<PlaceSearchModalProps, "isVisible"> {
  inputRef: Ref<TextInput>;
}

function PlaceSearch({ inputRef, biasCenter, onSelect, onClose }: PlaceSearchProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [text, setText] = useState("");

  return (
    <KeyboardAvoidingView
      behavior="padding"
      onAccessibilityEscape={onClose}
      style={[styles.screen, { paddingTop: insets.top + spacing.md }]}
    >
      <View style={[styles.column, styles.header]}>
        <IconButton icon="chevron-back" label={t("actions.back")} onPress={onClose} />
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
          <RecentSearches onSelect={onSelect} />
        ) : (
          <SearchResults text={text.trim()} biasCenter={biasCenter} onSelect={onSelect} />
        )}
      </ScrollView>
    </KeyboardAvoidingView>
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
