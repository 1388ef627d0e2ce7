/** The loggable parts of `error`. Messages are omitted, as drivers quote their input in them. */
export function describeError(error: unknown): object {
  const { name, code, stack } = Object(error) as Partial<NodeJS.ErrnoException>;
  const frames = stack?.split('\n').filter((line) => line.startsWith('    at '));
  return { errorName: name, errorCode: code, frames };
}
