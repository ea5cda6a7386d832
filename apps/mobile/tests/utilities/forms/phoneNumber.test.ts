import { normalizePhoneNumber } from "@/utilities/forms/phoneNumber";

describe("normalizePhoneNumber", () => {
  it.each([
    "06 39 98 12 34",
    "06.39.98.12.34",
    "+33 (0)6 39 98 12 34",
    "0033 6 39 98 12 34",
    "06\u00a039\u202f98 12 34",
    "\u202a+33 6 39 98 12 34\u202c",
    "Tél. 06 39 98 12 34"
  ])("converts %j to E.164 for a pitch in France", (text) => {
    expect(normalizePhoneNumber(text, "FR")).toBe("+33639981234");
  });

  it("reads a national number in the country of the pitch", () => {
    expect(normalizePhoneNumber("(514) 555-0142", "CA")).toBe("+15145550142");
  });

  it("keeps the calling code of an international number", () => {
    expect(normalizePhoneNumber("+33 6 39 98 12 34", "TH")).toBe("+33639981234");
  });

  it.each(["", "06 39 98 12 3", "06 39 98 12 345", "06 39 98 12 34 / 04 65 71 12 34"])(
    "rejects %j",
    (text) => {
      expect(normalizePhoneNumber(text, "FR")).toBeNull();
    }
  );

  it("rejects a national number when the country is unknown", () => {
    expect(normalizePhoneNumber("06 39 98 12 34", null)).toBeNull();
  });
});
