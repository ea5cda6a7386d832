import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

import { EditGate } from "@/components/forms/EditGate";
import { FormLoader } from "@/components/forms/FormLoader";
import { EditGameForm } from "@/components/gameForm/EditGameForm";
import { useGameDetail } from "@/hooks/games/useGameDetail";

export function EditGameScreen() {
  const { t } = useTranslation("forms");
  const { id } = useLocalSearchParams<{ id: string }>();
  const title = t("game.editTitle");
  return (
    <FormLoader title={title} query={useGameDetail(id)}>
      {(game) => (
        <EditGate title={title} item={game}>
          <EditGameForm game={game} />
        </EditGate>
      )}
    </FormLoader>
  );
}
