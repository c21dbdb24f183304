import { type DestinationStream, type LevelWithSilent, type Logger, pino } from "pino";

/** Drops an error's other properties, in which pg and jose put row values and token claims. */
function serializeError({ name, message, stack, code }: NodeJS.ErrnoException) {
  return { name, message, stack, code };
}

/** Creates a JSON logger that writes to `destination`, or to standard output. */
export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
