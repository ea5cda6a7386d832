import { useState } from "react";

import { updateSettings } from "@/stores/settingsStore";

import { ConsentStep } from "./ConsentStep";
import { IntroductionStep } from "./IntroductionStep";
import { LocationStep } from "./LocationStep";

export function WelcomeFlow() {
  const [step, setStep] = useState<"introduction" | "consent" | "location">("introduction");
  switch (step) {
    case "introduction":
      return <IntroductionStep onDone={() => setStep("consent")} />;
    case "consent":
      return <ConsentStep onDone={() => setStep("location")} />;
    case "location":
      return <LocationStep onDone={() => updateSettings({ hasSeenWelcome: true })} />;
  }
}
