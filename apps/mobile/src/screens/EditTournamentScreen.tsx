import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

import { EditGate } from "@/components/forms/EditGate";
import { FormLoader } from "@/components/forms/FormLoader";
import { EditTournamentForm } from "@/components/tournamentForm/EditTournamentForm";
import { useTournamentDetail } from "@/hooks/tournaments/useTournamentDetail";

export function EditTournamentScreen() {
  const { t } = useTranslation("forms");
  const { id } = useLocalSearchParams<{ id: string }>();
  const title = t("tournament.editTitle");
  return (
    <FormLoader title={title} query={useTournamentDetail(id)}>
      {(tournament) => (
        <EditGate title={title} item={tournament}>
          <EditTournamentForm tournament={tournament} />
        </EditGate>
      )}
    </FormLoader>
  );
}
