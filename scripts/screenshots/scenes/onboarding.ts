import type { WatchStatus } from "../../../src/core/platform/WatchBridge";
import type { Scene, SceneContext } from "../Scene";
import { pressButton } from "../steps/navigation";

async function openGuideStep(context: SceneContext, stepIndex: number) {
  await pressButton(context, context.t("onboarding.welcome.begin"));
  for (let index = 0; index < stepIndex; index += 1) {
    await pressButton(context, context.t("onboarding.guide.next"));
  }
}

function buildPairingScene(name: string, status: WatchStatus | null): Scene {
  return {
    name,
    sample: "firstUse",
    async prepare(context) {
      await openGuideStep(context, 3);
      await context.page.evaluate(
        (nextStatus) => window.hapjang.services.watchBridge.status.setState(nextStatus),
        status,
      );
    },
  };
}

export const scenes: Scene[] = [
  { name: "onboarding-welcome", sample: "firstUse" },
  ...[0, 1, 2].map((stepIndex): Scene => ({
    name: `onboarding-step-${stepIndex + 1}`,
    sample: "firstUse",
    prepare: (context) => openGuideStep(context, stepIndex),
  })),
  buildPairingScene("onboarding-watch-searching", null),
  buildPairingScene("onboarding-watch-unpaired", { isPaired: false, isReachable: false }),
  buildPairingScene("onboarding-watch-paired", { isPaired: true, isReachable: false }),
  buildPairingScene("onboarding-watch-connected", { isPaired: true, isReachable: true }),
];
