import { GoogleMapView } from "@/services/map/GoogleMapView";

import { OfflineMapView } from "./OfflineMapView";

export const DevMapView = process.env.EXPO_PUBLIC_GOOGLE_MAPS_WEB_KEY ? GoogleMapView : OfflineMapView;
