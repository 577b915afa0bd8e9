import type { ErrorCode, Problem } from '../../src/api/generated';
import type { Reply } from './types';

export function createProblemReply(
  status: number,
  code: ErrorCode,
  fields?: Partial<Problem>,
): Reply {
  const body: Problem = { status, code, detail: `The request failed with ${code}`, ...fields };
  return { status, body };
}

export class ProblemError extends Error {
  readonly reply: Reply;

  constructor(status: number, code: ErrorCode) {
    super(code);
    this.reply = createProblemReply(status, code);
  }
}
