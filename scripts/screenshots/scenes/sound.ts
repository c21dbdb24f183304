import type { AudioOutputEvent } from "../../../src/core/platform/AudioOutput";
import type { Scene, SceneContext } from "../Scene";
import { openTab, pressButton, selectOption } from "../steps/navigation";

function openSounds(context: SceneContext) {
  return openTab(context, "Sounds");
}

async function pressPlay(context: SceneContext) {
  await openSounds(context);
  await pressButton(context, context.t("sound.player.play"));
}

async function adjustPreset(context: SceneContext) {
  await openSounds(context);
  await selectOption(context, context.t("sound.minutes", { minutes: 10 }));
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
      await adjustPreset(context);
      await phone
        .getByRole("button", { name: t("sound.edited.save") })
        .evaluate((button) => button.scrollIntoView());
    },
  },
  {
    name: "sounds-silent",
    async prepare(context) {
      await openSounds(context);
      for (const slider of await context.phone.getByRole("slider").all()) {
        await slider.dragTo(slider, { targetPosition: { x: 1, y: 24 } });
      }
      await pressButton(context, context.t("sound.player.play"));
    },
  },
  {
    name: "sounds-saved",
    async prepare(context) {
      await adjustPreset(context);
      await pressButton(context, context.t("sound.edited.save"));
      await pressButton(context, context.t("sound.player.play"));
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
  {
    name: "sounds-paused",
    async prepare(context) {
      await openSoundsWhileMeditating(context);
      await pressButton(context, context.t("sound.player.pause"));
    },
  },
  createInterruptionScene("sounds-call", "interruptionBegan"),
  createInterruptionScene("sounds-headphones-removed", "headphonesRemoved"),
  { name: "today-meditating", height: 800, prepare: startMeditation },
];
