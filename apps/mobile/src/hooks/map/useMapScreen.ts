import { useCameraRequests } from "./useCameraRequests";
import { useFitToResults } from "./useFitToResults";
import { type MapDialogs, useMapDialogs } from "./useMapDialogs";
import { type MapResults, useMapResults } from "./useMapResults";
import { type MapSelection, useMapSelection } from "./useMapSelection";
import { useMapViewport, type ViewportController } from "./useMapViewport";

/** The state that the phone layout and the wide layout share. */
export interface MapScreenModel {
  controller: ViewportController;
  results: MapResults;
  selection: MapSelection;
  dialogs: MapDialogs;
}

export function useMapScreen(): MapScreenModel {
  const controller = useMapViewport();
  const results = useMapResults(controller.viewport);
  const selection = useMapSelection(controller, results.visibleContent);
  const dialogs = useMapDialogs();
  useCameraRequests(controller);
  useFitToResults(controller, results);
  return { controller, results, selection, dialogs };
}
