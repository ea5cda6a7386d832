import { Linking } from "react-native";

import { openExternalUrl } from "@/services/links/openExternalUrl";
import { showErrorToast } from "@/services/toast";

jest.mock("@/services/toast");

it("shows an error when no app handles the URL", async () => {
  jest.mocked(Linking.openURL).mockRejectedValue(new Error("No Activity found to handle Intent"));

  openExternalUrl("tel:+33639981234");
  await Promise.resolve();

  expect(showErrorToast).toHaveBeenCalledTimes(1);
});
