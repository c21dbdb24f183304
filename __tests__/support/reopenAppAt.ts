import { act } from "@testing-library/react-native";

/** Moves the clock of a rendered app to `dateTime` while the app is in the background. */
export function reopenAppAt({ services: { clock, isForeground } }, dateTime: string) {
  return act(async () => {
    isForeground.setState(false);
    clock.setNow(dateTime);
    isForeground.setState(true);
  });
}
