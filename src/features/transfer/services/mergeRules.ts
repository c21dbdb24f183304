import type { CueRule } from "@hapjang/contracts/cueRules";
import { MAX_CUE_RULE_COUNT } from "@hapjang/contracts/limits";
import { differenceBy, partition, uniqBy } from "es-toolkit/array";
import { pick } from "es-toolkit/object";

import { type Settings, settingsDefinition } from "../../../models/settings";
import { DEFAULT_MIX_ID } from "../../../models/soundMix";
import type { ExportData } from "./exportFormat";

/** What became of a file's items of one kind. */
export interface MergeCounts {
  addedCount: number;
  /** Items for which the phone kept its own version. */
  keptCount: number;
  /** Sessions that have a tombstone on the phone. */
  deletedCount?: number;
  /** Cue rules beyond `MAX_CUE_RULE_COUNT`. */
  overLimitCount?: number;
}

export interface MergeResult<Value> extends MergeCounts {
  value: Value;
}

type ImportedSettings = ExportData["settings"];
type SoundMixes = ExportData["soundMixes"];

/** The fields of a group are one choice: a reminder that is on keeps even the default time. */
const SETTING_GROUPS: (keyof ImportedSettings)[][] = [
  ["theme"],
  ["language"],
  ["isStreakVisible"],
  ["isDigestEnabled"],
  ["isReminderEnabled", "reminderTime"],
];

function findNewItems<Item>(local: Item[], imported: Item[], getKey: (item: Item) => string) {
  return differenceBy(uniqBy(imported, getKey), local, getKey);
}

export function mergeById<Item extends { id: string }>(
  local: Item[],
  imported: Item[],
): MergeResult<Item[]> {
  const newItems = findNewItems(local, imported, ({ id }) => id);
  return {
    value: [...local, ...newItems],
    addedCount: newItems.length,
    keptCount: imported.length - newItems.length,
  };
}

/** A rule that the user has set up again on this phone, under another id, is not added twice. */
export function mergeCueRules(local: CueRule[], imported: CueRule[]): MergeResult<CueRule[]> {
  const unknownRules = findNewItems(local, imported, ({ id }) => id);
  const newRules = findNewItems(local, unknownRules, (rule) => `${rule.kind}/${rule.bowInterval}`);
  const addedRules = newRules.slice(0, MAX_CUE_RULE_COUNT - local.length);
  return {
    value: [...local, ...addedRules],
    addedCount: addedRules.length,
    keptCount: imported.length - newRules.length,
    overLimitCount: newRules.length - addedRules.length,
  };
}

/** The file's selection applies only where the user has neither selected nor edited a mix. */
export function mergeSoundMixes(local: SoundMixes, imported: SoundMixes): MergeResult<SoundMixes> {
  const { value: editedMixes, keptCount } = mergeById(local.editedMixes, imported.editedMixes);
  const isDefault = local.selectedId === DEFAULT_MIX_ID && local.editedMixes.length === 0;
  const selectedId = isDefault ? imported.selectedId : local.selectedId;
  const addedIds = new Set(editedMixes.slice(local.editedMixes.length).map(({ id }) => id));
  if (selectedId !== local.selectedId) {
    addedIds.add(selectedId);
  }
  return { value: { selectedId, editedMixes }, addedCount: addedIds.size, keptCount };
}

/** A setting that the file has changed applies only where the phone still has the default. */
export function mergeSettings(local: Settings, imported: ImportedSettings): MergeResult<Settings> {
  const isDefault = (settings: ImportedSettings, keys: (keyof ImportedSettings)[]) =>
    keys.every((key) => settings[key] === settingsDefinition.defaultValue[key]);
  const changedGroups = SETTING_GROUPS.filter((keys) => !isDefault(imported, keys));
  const [addedGroups, keptGroups] = partition(changedGroups, (keys) => isDefault(local, keys));
  return {
    value: { ...local, ...pick(imported, addedGroups.flat()) },
    addedCount: addedGroups.length,
    keptCount: keptGroups.length,
  };
}
