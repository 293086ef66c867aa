import { STATUS_CODES } from 'node:http';
import type { Problem } from '../../core/api/problem';

/** A refusal that the API sends as it stands. `detail` is shown to the user. */
export class HttpProblem extends Error {
  readonly body: Problem;

  constructor(
    readonly status: number,
    detail: string,
    extra: Partial<Problem> = {},
  ) {
    super(detail);
    this.body = { ...extra, title: STATUS_CODES[status] ?? 'Error', status, detail };
  }
}

export const notFound = (what: string) => new HttpProblem(404, `That ${what} does not exist.`);

export const fieldProblem = (status: number, field: string, message: string) =>
  new HttpProblem(status, message, { errors: [{ field, message }] });

export const messageOf = (error: unknown): string =>
  error instanceof Error ? error.message : String(error);

/** The SQLSTATE of a database error, or the errno name of a system error. */
export const codeOf = (error: unknown): string | undefined =>
  error instanceof Error && 'code' in error ? String(error.code) : undefined;
