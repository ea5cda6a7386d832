import { MapDialogHost } from "@/components/map/MapDialogHost";
import { PhoneMapLayout } from "@/components/map/PhoneMapLayout";
import { WideMapLayout } from "@/components/map/WideMapLayout";
import { useMapScreen } from "@/hooks/map/useMapScreen";
import { useIsWideLayout } from "@/theme";

export function MapScreen() {
  const model = useMapScreen();
  const Layout = useIsWideLayout() ? WideMapLayout : PhoneMapLayout;
  return (
    <>
      <Layout model={model} />
      <MapDialogHost
        dialogs={model.dialogs}
        results={model.results}
        center={model.controller.viewport?.camera.center}
      />
    </>
  );
}
