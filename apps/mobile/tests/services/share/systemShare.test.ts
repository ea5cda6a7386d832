import { Share } from "react-native";

import { openSystemShareSheet } from "@/services/share/systemShare";

it("treats a browser's AbortError as a dismissal", async () => {
  jest
    .spyOn(Share, "share")
    .mockRejectedValue(Object.assign(new Error("Share canceled"), { name: "AbortError" }));

  await expect(openSystemShareSheet("message")).resolves.toBeUndefined();
});

it("rejects with any other failure", async () => {
  jest.spyOn(Share, "share").mockRejectedValue(new Error("Failed to open share dialog"));

  await expect(openSystemShareSheet("message")).rejects.toThrow("Failed to open share dialog");
});
