import { range } from "es-toolkit";

import { FakeStorage } from "../../../dev/fakes/FakeStorage";
import { createLocalDatabase } from "../../../src/core/storage/localDatabase";
import { createMixStore, type MixStore } from "../../../src/features/sound/services/createMixStore";
import { editLayer, getSelectedMix } from "../../../src/features/sound/services/mixLibrary";
import { getLayerSetting } from "../../../src/models/soundMix";

async function openMixStore(storage = new FakeStorage()) {
  const mixStore = createMixStore(createLocalDatabase(storage, jest.fn()));
  await mixStore.load();
  return { mixStore, storage };
}

function setRainVolume(mixStore: MixStore, volume: number) {
  return mixStore.update((library) => editLayer(library, "rain", { volume }));
}

function getRainVolume(mixStore: MixStore) {
  return getLayerSetting(getSelectedMix(mixStore.getState()).layers, "rain").volume;
}

test("publishes a change before it is stored", async () => {
  const { mixStore } = await openMixStore();

  void setRainVolume(mixStore, 12);

  expect(getRainVolume(mixStore)).toBe(12);
});

test("stores only the last value of a burst of changes", async () => {
  const { mixStore, storage } = await openMixStore();
  const setMany = jest.spyOn(storage, "setMany");

  await Promise.all(range(1, 51).map((volume) => setRainVolume(mixStore, volume)));

  expect(setMany.mock.calls.filter(([entries]) => "soundMixes" in entries)).toHaveLength(1);
  expect(getRainVolume((await openMixStore(storage)).mixStore)).toBe(50);
});

test("reverts to the stored mix when a write fails", async () => {
  const { mixStore, storage } = await openMixStore();
  await setRainVolume(mixStore, 12);
  storage.shouldFailWrites = true;

  await expect(setRainVolume(mixStore, 99)).rejects.toThrow();

  expect(getRainVolume(mixStore)).toBe(12);
});
