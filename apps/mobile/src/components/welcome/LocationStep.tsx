import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui";
import { useServices } from "@/providers/ServicesProvider";

import { LocationScene } from "./LocationScene";
import { WelcomeLayout } from "./WelcomeLayout";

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
        label={t("location.allow")}
        icon="navigate"
        isLoading={permissionRequest.isPending}
        onPress={() => permissionRequest.mutate()}
      />
      <Button variant="plain" label={t("location.notNow")} onPress={onDone} />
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
