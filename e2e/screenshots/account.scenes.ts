import { createUser } from "../support/api";
import { disconnectApi } from "../support/app";
import { pressButton } from "../support/details";
import type { Scene, SceneContext } from "./scene";

const LONGEST_NAME = "Marie-Bernadette de Villeneuve";

async function openWelcome(context: SceneContext, nextPressCount: number): Promise<void> {
  await context.open("/", { stores: { settings: { hasSeenWelcome: false } } });
  for (let pressIndex = 0; pressIndex < nextPressCount; pressIndex += 1) {
    await pressButton(context.page, context.messages.welcome.next);
  }
  await context.page.getByRole("heading", { level: 1 }).waitFor();
}

async function openAccount({ page, open }: SceneContext, displayName: string): Promise<void> {
  await open("/account", { user: await createUser(displayName) });
  await page.getByText(displayName).waitFor();
}

function createPageScene(name: string, path: string): Scene {
  return {
    name,
    show: async ({ page, open }) => {
      await open(path);
      await page.getByRole("heading", { level: 1 }).waitFor();
    }
  };
}

export const accountScenes: Scene[] = [
  { name: "welcome-games", hasPaletteVariants: true, show: (context) => openWelcome(context, 0) },
  { name: "welcome-tournaments", show: (context) => openWelcome(context, 1) },
  { name: "welcome-post", show: (context) => openWelcome(context, 2) },
  { name: "welcome-consent", show: (context) => openWelcome(context, 3) },
  {
    name: "welcome-location",
    show: async (context) => {
      await openWelcome(context, 3);
      await pressButton(context.page, context.messages.welcome.consent.decline);
    }
  },
  {
    name: "sign-in",
    show: async ({ page, open }) => {
      await open("/sign-in");
      await page.getByText("Continue as Fanny").waitFor();
    }
  },
  {
    name: "sign-in-name",
    show: async (context) => {
      await context.open("/sign-in");
      await pressButton(context.page, "Continue as a new player");
      await context.page.getByRole("textbox").waitFor();
    }
  },
  {
    name: "sign-in-offline",
    show: async ({ page, open, messages }) => {
      await disconnectApi(page);
      await open("/sign-in");
      await page.getByText(messages.signIn.offline).waitFor();
    }
  },
  { name: "account", hasPaletteVariants: true, show: (context) => openAccount(context, "Camille") },
  {
    name: "account-links",
    show: async (context) => {
      await openAccount(context, "Camille");
      await context.page.getByText(/^Cochonnet \d/).scrollIntoViewIfNeeded();
    }
  },
  {
    name: "account-name",
    show: async (context) => {
      await openAccount(context, LONGEST_NAME);
      await context.page.getByText(LONGEST_NAME).click();
      await context.page.getByRole("textbox").waitFor();
    }
  },
  createPageScene("account-signed-out", "/account"),
  createPageScene("ad-choices", "/ad-choices"),
  createPageScene("help", "/help"),
  createPageScene("privacy", "/privacy"),
  createPageScene("credits", "/credits"),
  {
    name: "delete-account",
    show: async ({ page, open }) => {
      await open("/delete-account", { user: await createUser(LONGEST_NAME) });
      await page.getByRole("textbox").waitFor();
    }
  },
  {
    name: "delete-account-done",
    show: async (context) => {
      const { page, open, messages } = context;
      await open("/delete-account", { user: await createUser() });
      await page.getByRole("textbox").fill("DELETE");
      await pressButton(context.page, messages.account.deletion.submit);
      await page.getByText(messages.account.deletion.doneTitle).waitFor();
    }
  },
  createPageScene("delete-account-signed-out", "/delete-account"),
  createPageScene("not-found", "/no/such/page")
];
