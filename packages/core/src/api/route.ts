import type { z } from 'zod';

/**
 * One call of the HTTP API, declared once: the server validates against it and the app's client
 * is typed by it. `input` is the query of a GET or the JSON body of a POST.
 */
export interface Route<Input extends z.ZodType = z.ZodType, Output extends z.ZodType = z.ZodType> {
  method: 'GET' | 'POST';
  path: `/v${number}/${string}`;
  input: Input;
  output: Output;
}

export const defineRoute = <Input extends z.ZodType, Output extends z.ZodType>(
  route: Route<Input, Output>,
) => route;
