import { formatEntryFeeInput, parseEntryFee } from "@/utilities/forms/parseEntryFee";

describe("parseEntryFee", () => {
  it.each([
    ["7,50", 7.5],
    ["7.5", 7.5],
    ["7,", 7],
    [" 15 € ", 15],
    ["0", 0],
    ["Gratuit", 0],
    ["1\u202f000", 1000],
    ["1,000", 1000],
    ["1.000,50", 1000.5]
  ])("parses %j as %d", (text, expected) => {
    expect(parseEntryFee(text)).toBe(expected);
  });

  it.each(["", "-5", "1e3", "0,500", "7,5,0", "10 ou 15", "Infinity"])("rejects %j", (text) => {
    expect(parseEntryFee(text)).toBeNull();
  });
});

describe("formatEntryFeeInput", () => {
  it.each([
    [7.5, "fr", "7,50"],
    [7.5, "en", "7.50"],
    [1000, "en", "1000"]
  ])("formats %d in %s as %j", (amount, locale, expected) => {
    expect(formatEntryFeeInput(amount, locale)).toBe(expected);
  });
});
