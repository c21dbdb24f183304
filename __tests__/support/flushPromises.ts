/** Needs Jest's fake timers. */
export async function flushPromises() {
  await jest.advanceTimersByTimeAsync(0);
}
