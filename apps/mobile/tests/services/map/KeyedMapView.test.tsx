import { render } from "@testing-library/react-native";

import { KeyedMapView } from "@/services/map/KeyedMapView";

jest.mock("@/services/map/GoogleMapView", () => ({ GoogleMapView: () => null }));

it("reports a failure instead of starting Google's SDK without a key", () => {
  const onError = jest.fn();

  render(<KeyedMapView onError={onError} />);

  expect(onError).toHaveBeenCalledTimes(1);
});
