import { getNextPreset, getPreviousPreset } from "../../watch/typescript/targetSteps";
import { createWatch, getScreen } from "../support/watchCore";

test("steps from 108 to 21 on two presses of minus", () => {
  const watch = createWatch();

  watch.pressButtons("bow", "minus", "minus");

  expect(getScreen(watch)).toMatchObject({ name: "bowSetup", target: 21 });
});

test("stops the crown at a target of 3,000", () => {
  const watch = createWatch();
  watch.pressButtons("bow");
  watch.turnCrown(2999 - 108);

  watch.turnCrown(1);
  watch.turnCrown(1);

  expect(getScreen(watch).target).toBe(3000);
});

test("stops the crown at a target of 1", () => {
  const watch = createWatch();
  watch.pressButtons("bow");

  watch.turnCrown(-500);

  expect(getScreen(watch).target).toBe(1);
});

test.each([
  { target: 30, previous: 21, next: 54 },
  { target: 3, previous: 3, next: 7 },
  { target: 2, previous: 2, next: 3 },
  { target: 108, previous: 54, next: 108 },
  { target: 1080, previous: 108, next: 1080 },
])("steps from $target down to $previous and up to $next", ({ target, previous, next }) => {
  expect([getPreviousPreset(target), getNextPreset(target)]).toEqual([previous, next]);
});

test("keeps the target for the next launch", () => {
  const watch = createWatch();
  watch.pressButtons("bow", "minus");

  watch.dispatch({ type: "relaunched" });
  watch.pressButtons("bow");

  expect(getScreen(watch).target).toBe(54);
});
