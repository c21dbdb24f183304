/**
 * Freezes `Date` and `setInterval` during each test of the file, until `jest.advanceTimersByTime`.
 * Call it before the hook that starts the server.
 */
export function setUpFakeIntervals(): void {
  beforeEach(() => {
    jest.useFakeTimers({
      doNotFake: [
        "clearImmediate",
        "clearTimeout",
        "hrtime",
        "nextTick",
        "performance",
        "queueMicrotask",
        "setImmediate",
        "setTimeout",
      ],
    });
  });
  afterAll(() => jest.useRealTimers());
}
