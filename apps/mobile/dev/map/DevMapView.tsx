// The offline map needs a browser, so a phone uses Google's.
export { KeyedMapView as DevMapView } from "@/services/map/KeyedMapView";
