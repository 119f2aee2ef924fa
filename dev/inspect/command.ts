import { z } from 'zod';

/** Turns lines of input into the values to print, one on each line. */
export type Command = (readLines: () => AsyncIterable<string>) => AsyncIterable<unknown>;

function describeError(error: unknown): string {
  if (error instanceof z.ZodError) return z.prettifyError(error);
  return error instanceof Error ? error.message : String(error);
}

/** A command that validates each JSON line against `schema` and answers it with one line. */
export function defineLineCommand<Request>(
  schema: z.ZodType<Request>,
  handleRequest: (request: Request) => unknown,
): Command {
  return async function* (readLines) {
    let lineNumber = 0;
    for await (const line of readLines()) {
      lineNumber++;
      if (line.trim() === '') continue;
      try {
        yield await handleRequest(schema.parse(JSON.parse(line)));
      } catch (error) {
        throw new Error(`line ${lineNumber}: ${describeError(error)}`, { cause: error });
      }
    }
  };
}
