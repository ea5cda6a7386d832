import { randomUUID } from "expo-crypto";

import { Button, Text } from "@/components/ui";
import { useServices } from "@/providers/ServicesProvider";
import { ProviderButton } from "@/services/signIn/ProviderButton";
import { reportSignInResult } from "@/services/signIn/reportSignInResult";
import type { SignInButtonsProps, SignInCredential, SignInProvider } from "@/services/signIn/types";

interface TestLogin {
  provider: SignInProvider;
  subject: string;
  displayName?: string;
}

/** Fanny organizes and plays sample games. Camille starts with an empty agenda. */
const NAMED_LOGINS: TestLogin[] = [
  { provider: "apple", subject: "camille", displayName: "Camille" },
  { provider: "google", subject: "fanny", displayName: "Fanny" }
];

/** Gets identity tokens from the dev server's identity provider. They go through the real verification. */
export function TestSignInButtons(props: SignInButtonsProps) {
  const services = useServices();

  async function fetchCredential({ provider, subject, displayName }: TestLogin): Promise<SignInCredential> {
    const request = new Request(`${props.apiUrl}/dev/identity-token`, {
      method: "POST",
      headers: { "Content-Type": "application/json" },
      body: JSON.stringify({ provider, subject, nonce: props.nonce })
    });
    const response = await services.fetch(request, {});
    if (!response.ok) throw new Error(`POST /dev/identity-token responded with status=${response.status}`);
    const { identityToken } = (await response.json()) as { identityToken: string };
    return { provider, identityToken, displayName };
  }

  function signInAs(login: TestLogin): void {
    reportSignInResult(fetchCredential(login), props);
  }

  return (
    <>
      <Text variant="captionStrong" color="textMuted" isCentered>
        Test logins, in development only
      </Text>
      {NAMED_LOGINS.map((login) => (
        <ProviderButton
          key={login.subject}
          provider={login.provider}
          label={`Continue as ${login.displayName}`}
          onPress={() => signInAs(login)}
        />
      ))}
      <Button
        variant="secondary"
        label="Continue as a new player"
        onPress={() => signInAs({ provider: "google", subject: randomUUID() })}
      />
    </>
  );
}
