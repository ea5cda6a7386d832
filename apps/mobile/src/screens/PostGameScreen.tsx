import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { FormLoader } from "@/components/forms/FormLoader";
import { PostGameForm } from "@/components/gameForm/PostGameForm";
import { useGameDetail } from "@/hooks/games/useGameDetail";
import { createCopiedGameValues, createEmptyGameValues } from "@/utilities/forms/gameForm";

function CopiedGameForm({ gameId, openedAt }: { gameId: string; openedAt: Date }) {
  const { t } = useTranslation("forms");
  return (
    <FormLoader title={t("game.postTitle")} query={useGameDetail(gameId)}>
      {(game) => <PostGameForm initialValues={createCopiedGameValues(game, openedAt)} />}
    </FormLoader>
  );
}

/** `?copyFrom=<game id>` prefills the form, for "Post again". */
export function PostGameScreen() {
  const { copyFrom } = useLocalSearchParams<{ copyFrom?: string }>();
  const [openedAt] = useState(() => new Date());
  if (copyFrom) return <CopiedGameForm gameId={copyFrom} openedAt={openedAt} />;
  return <PostGameForm initialValues={createEmptyGameValues(openedAt)} />;
}
