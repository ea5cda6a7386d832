import { useMutation } from "@tanstack/react-query";

import { useServices } from "@/providers/ServicesProvider";
import { refreshDevicePosition } from "@/stores/devicePositionStore";
import { focusMapOn } from "@/stores/mapStore";
import { selectPlace } from "@/stores/savedPlacesStore";

export interface DeviceLocator {
  /** Asks for permission if needed, then centers the map on the position and measures distances from it. */
  locate: () => void;
  isLocating: boolean;
  /** The last attempt found no position. */
  hasFailed: boolean;
}

export function useLocateDevice(onFailure: () => void): DeviceLocator {
  const { location } = useServices();
  const { mutate, isPending, data } = useMutation({
    mutationFn: async () => ((await location.requestPermission()) ? refreshDevicePosition(location) : null),
    onSuccess(position) {
      if (!position) return onFailure();
      selectPlace(null);
      focusMapOn(position);
    }
  });
  return { locate: () => mutate(), isLocating: isPending, hasFailed: data === null };
}
