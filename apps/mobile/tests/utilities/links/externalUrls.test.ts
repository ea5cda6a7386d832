import { buildDirectionsUrl, buildTextMessageUrl, buildWhatsAppUrl } from "@/utilities/links/externalUrls";

it.each([
  ["ios", "https://maps.apple.com/?daddr=51.477900,0.000001"],
  ["android", "https://www.google.com/maps/dir/?api=1&destination=51.477900,0.000001"],
  ["web", "https://www.google.com/maps/dir/?api=1&destination=51.477900,0.000001"]
])("builds the directions URL for %s without exponent notation", (platform, expectedUrl) => {
  expect(buildDirectionsUrl({ lat: 51.4779, lng: 9e-7 }, platform)).toBe(expectedUrl);
});

it.each([
  ["ios", "sms:&body=A%20%26%20B"],
  ["android", "sms:?body=A%20%26%20B"],
  ["web", "sms:?&body=A%20%26%20B"]
])("builds the text message URL for %s", (platform, expectedUrl) => {
  expect(buildTextMessageUrl("A & B", platform)).toBe(expectedUrl);
});

it("percent-encodes the WhatsApp text", () => {
  expect(buildWhatsAppUrl("Mêlée #1\n?")).toBe("https://wa.me/?text=M%C3%AAl%C3%A9e%20%231%0A%3F");
});
