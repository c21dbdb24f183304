import type { AudioOutputEvent } from "../../../src/core/platform/AudioOutput";
import type { Scene, SceneContext } from "../Scene";

function openSounds({ phone, t }: SceneContext) {
  return phone.getByRole("tab", { name: t("common.tabs.Sounds") }).click();
}

async function pressPlay(context: SceneContext) {
  await openSounds(context);
  await context.phone.getByRole("button", { name: context.t("sound.player.play") }).click();
}

function startMeditation({ page }: SceneContext) {
  return page.evaluate(() =>
    window.hapjang.services.watchBridge.sendToPhone(
      JSON.stringify({
        version: 1,
        type: "meditationStarted",
        sessionId: crypto.randomUUID(),
        plannedMin: 20,
        remainingSec: 768,
        volume: 0,
      }),
    ),
  );
}

async function openSoundsWhileMeditating(context: SceneContext) {
  await openSounds(context);
  await startMeditation(context);
}

function createInterruptionScene(name: string, event: AudioOutputEvent): Scene {
  return {
    name,
    async prepare(context) {
      await openSoundsWhileMeditating(context);
      await context.page.evaluate(
        (outputEvent) => window.hapjang.services.audioOutput.emitEvent(outputEvent),
        event,
      );
    },
  };
}

export const scenes: Scene[] = [
  { name: "sounds-stopped", height: 1500, prepare: openSounds },
  { name: "sounds-playing", prepare: pressPlay },
  {
    name: "sounds-chimes-adjusted",
    height: 940,
    async prepare(context) {
      const { phone, t } = context;
      await openSounds(context);
      await phone.getByRole("radio", { name: t("sound.minutes", { minutes: 10 }) }).click();
      await phone
        .getByRole("button", { name: t("sound.edited.save") })
        .evaluate((button) => button.scrollIntoView());
    },
  },
  {
    name: "sounds-failed",
    async prepare(context) {
      await context.page.evaluate(() => window.hapjang.services.audioOutput.startCall());
      await pressPlay(context);
    },
  },
  { name: "sounds-meditating", prepare: openSoundsWhileMeditating },
  createInterruptionScene("sounds-call", "interruptionBegan"),
  createInterruptionScene("sounds-headphones-removed", "headphonesRemoved"),
  { name: "today-meditating", height: 800, prepare: startMeditation },
];
