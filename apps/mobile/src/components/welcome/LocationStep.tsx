import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";

import { Button } from "@/components/ui";
import { useServices } from "@/providers/ServicesProvider";

import { LocationScene } from "./LocationScene";
import { WelcomeLayout } from "./WelcomeLayout";

/** Apple requires one neutral button on a screen that precedes a system prompt: the prompt takes the refusal. */
const IS_PROMPT_MANDATORY = Platform.OS === "ios";

/** Gives the reason before the system's prompt. Every answer leads to the map. */
export function LocationStep({ onDone }: { onDone: () => void }) {
  const { t } = useTranslation("welcome");
  const { location } = useServices();
  const permissionRequest = useMutation({
    mutationFn: () => location.requestPermission(),
    onSettled: () => onDone()
  });
  const footer = (
    <>
      <Button
        label={t(IS_PROMPT_MANDATORY ? "location.continue" : "location.allow")}
        icon="navigate"
        isLoading={permissionRequest.isPending}
        onPress={() => permissionRequest.mutate()}
      />
      {!IS_PROMPT_MANDATORY && <Button variant="plain" label={t("location.notNow")} onPress={onDone} />}
    </>
  );
  return (
    <WelcomeLayout
      scene={<LocationScene />}
      title={t("location.title")}
      message={t("location.message")}
      footer={footer}
    />
  );
}
