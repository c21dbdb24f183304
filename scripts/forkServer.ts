import { fork } from "node:child_process";
import { once } from "node:events";

/**
 * Runs the TypeScript file `entryPath` in a child process. The child must send one message when it
 * is ready, and exit when its parent disconnects.
 */
export async function forkServer<ReadyMessage>(entryPath: string, entryArguments: string[]) {
  const child = fork(entryPath, entryArguments, { execArgv: ["--import", "tsx"] });
  const exitEvent = once(child, "exit");
  const readyMessage = await new Promise<ReadyMessage>((resolve, reject) => {
    child.once("message", resolve);
    child.once("exit", (code) => reject(new Error(`${entryPath} exited with code ${code}`)));
  });

  async function stop(): Promise<void> {
    if (child.connected) {
      child.disconnect();
    }
    await exitEvent;
  }

  return { readyMessage, stop };
}
