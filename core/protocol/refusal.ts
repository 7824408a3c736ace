import { type RefusalCode, SidehopError } from './errors';
import type { RefusalDetails } from './schemas';

/** An error response: thrown by the receiver to send it, and by the client on reading it. */
export class Refusal extends SidehopError {
  readonly details: RefusalDetails;

  constructor(code: RefusalCode, details: RefusalDetails = {}) {
    super(code, `The receiver refused the request with ${code}`);
    this.details = details;
  }
}
