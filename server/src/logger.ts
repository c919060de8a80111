import {
  pino,
  type DestinationStream,
  type LevelWithSilent,
  type Logger,
} from 'pino';

/**
 * Omits the message and properties of `error`: parsers and HTTP clients put
 * their input there, which may be a token or a resident's details. Always log
 * an error with a message of your own, or pino uses the error's.
 */
function serializeError(error: unknown) {
  if (!(error instanceof Error)) {
    return undefined;
  }
  return {
    type: error.name,
    stack: error.stack?.replace(error.message, '').match(/^ +at .+$/gm),
  };
}

export function createLogger(
  level: LevelWithSilent,
  destination?: DestinationStream,
): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
