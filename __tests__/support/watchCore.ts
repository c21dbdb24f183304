import { watchMessageSchema } from "@hapjang/contracts/watchMessages";

import { CoreDriver } from "../../dev/watch/CoreDriver";

/** Returns a watch on its home screen at 2027-03-10T05:00:00+09:00, with the phone reachable. */
export function createWatch() {
  const watch = new CoreDriver();
  watch.dispatch({ type: "launched", snapshotText: null });
  watch.setPhoneReachable(true);
  clearSteps(watch);
  return watch;
}

export function clearSteps(watch: CoreDriver) {
  watch.steps = [];
}

export function getScreen(watch: CoreDriver) {
  return watch.getView().screen;
}

export function listEffects(watch: CoreDriver, ...types: string[]) {
  return watch.steps.flatMap((step) => step.effects).filter(({ type }) => types.includes(type));
}

export function listFeedback(watch: CoreDriver) {
  return listEffects(watch, "playFeedback").map((effect) => effect.feedback);
}

/** Parses each sent message with the phone's schema, and returns those of `type`. */
export function listMessages(watch: CoreDriver, type: string) {
  return listEffects(watch, "sendMessage", "transferMessage")
    .map((effect) => watchMessageSchema.parse(JSON.parse(effect.text)))
    .filter((message) => message.type === type);
}

export function listSavedBowSessions(watch: CoreDriver) {
  return listMessages(watch, "bowSessionFinished").map((message) => message.session);
}
