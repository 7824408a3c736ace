import { type RefusalCode, SidehopError } from './errors';
import { type RefusalDetails, refusalSchema } from './schemas';
import { parseJson } from './validation';

/** An error response: thrown by the receiver to send it, and by the client on reading it. */
export class Refusal extends SidehopError {
  readonly body: RefusalDetails & { error: RefusalCode };

  constructor(code: RefusalCode, details: RefusalDetails = {}) {
    super(code, `The receiver refused the request with ${code}`);
    this.body = { error: code, ...details };
  }
}

export function parseRefusal(bodyText: string): Refusal {
  const { error, ...details } = parseJson(refusalSchema, bodyText, 'invalid_response');
  return new Refusal(error, details);
}
