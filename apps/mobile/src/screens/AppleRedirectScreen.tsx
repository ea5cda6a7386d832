import { Redirect } from "expo-router";
import { maybeCompleteAuthSession } from "expo-web-browser";
import { useState } from "react";

/** The last page of Apple's sign-in popup on the web. It hands its address to the opener, which closes it. */
export function AppleRedirectScreen() {
  const [{ type }] = useState(() => maybeCompleteAuthSession());
  return type === "success" ? null : <Redirect href="/" />;
}
