import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { FormLoader } from "@/components/forms/FormLoader";
import { AnnounceTournamentForm } from "@/components/tournamentForm/AnnounceTournamentForm";
import { useTournamentDetail } from "@/hooks/tournaments/useTournamentDetail";
import { createCopiedTournamentValues, createEmptyTournamentValues } from "@/utilities/forms/tournamentForm";

function CopiedTournamentForm({ tournamentId, openedAt }: { tournamentId: string; openedAt: Date }) {
  const { t } = useTranslation("forms");
  return (
    <FormLoader title={t("tournament.announceTitle")} query={useTournamentDetail(tournamentId)}>
      {(tournament) => (
        <AnnounceTournamentForm initialValues={createCopiedTournamentValues(tournament, openedAt)} />
      )}
    </FormLoader>
  );
}

/** `?copyFrom=<tournament id>` prefills the form, for "Post again". */
export function AnnounceTournamentScreen() {
  const { copyFrom } = useLocalSearchParams<{ copyFrom?: string }>();
  const [openedAt] = useState(() => new Date());
  if (copyFrom) return <CopiedTournamentForm tournamentId={copyFrom} openedAt={openedAt} />;
  return <AnnounceTournamentForm initialValues={createEmptyTournamentValues(openedAt)} />;
}
