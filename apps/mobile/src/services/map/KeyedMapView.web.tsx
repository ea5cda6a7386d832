// The web adapter reports a missing key itself.
export { GoogleMapView as KeyedMapView } from "./GoogleMapView";
