import type { SessionStatus } from './types';

/**
 * The session state machine of both sides. The sender follows the receiver by polling, so it can
 * skip a state that the receiver passed through between two polls.
 */
const NEXT_STATUSES: Record<SessionStatus, readonly SessionStatus[]> = {
  pending: ['awaitingPin', 'declined', 'expired', 'cancelled', 'failed'],
  awaitingPin: ['locked', 'transferring', 'expired', 'cancelled', 'failed'],
  locked: ['awaitingPin', 'transferring', 'expired', 'cancelled', 'failed'],
  transferring: ['completed', 'partial', 'cancelled', 'failed'],
  completed: [],
  partial: [],
  declined: [],
  cancelled: [],
  failed: [],
  expired: [],
};

export function canTransition(currentStatus: SessionStatus, nextStatus: SessionStatus): boolean {
  return NEXT_STATUSES[currentStatus].includes(nextStatus);
}
