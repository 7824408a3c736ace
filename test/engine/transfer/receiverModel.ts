/** Each of these is also the refusal of every status, verify and upload request. */
const REFUSING_STATUSES = ['declined', 'expired', 'cancelled', 'unknown_session'];

/** The protocol's rules for one session. Each request returns its `error`, or else its `status`. */
export class ReceiverModel {
  status = 'pending';
  time = 0;
  deadline = 120_000;
  lockedUntil = 0;
  wrongPinCount = 0;
  isVerified = false;

  constructor(fileIds) {
    this.itemStatuses = new Map(fileIds.map((id) => [id, 'queued']));
  }

  advance(durationMs) {
    const endTime = this.time + durationMs;
    while (this.deadline <= endTime) {
      this.time = this.deadline;
      if (this.status === 'pending') this.endSession('declined');
      else if (this.status === 'accepted') this.endSession('expired');
      else if (this.status === 'transferring') this.endTransfer();
      else this.endSession('unknown_session');
    }
    this.time = endTime;
  }

  acceptRequest() {
    this.status = 'accepted';
    this.deadline = this.time + 300_000;
  }

  getStatus() {
    this.recordRequest();
    return this.status;
  }

  verifyPin(isCorrect) {
    this.recordRequest();
    if (REFUSING_STATUSES.includes(this.status)) return this.status;
    if (this.status === 'pending') return 'invalid_state';
    if (this.isVerified) return isCorrect ? 'transferring' : 'wrong_pin';
    if (this.time < this.lockedUntil) return 'locked';
    if (!isCorrect) return this.countWrongPin();
    this.isVerified = true;
    this.status = 'transferring';
    return this.getStatus();
  }

  uploadFile(fileId, hasDeclaredSize) {
    this.recordRequest();
    if (REFUSING_STATUSES.includes(this.status)) return this.status;
    if (!this.isVerified) return 'not_verified';
    if (!this.itemStatuses.has(fileId)) return 'unknown_file';
    const isOpen = this.status === 'transferring' && this.itemStatuses.get(fileId) === 'queued';
    if (!isOpen) return 'invalid_state';
    this.itemStatuses.set(fileId, hasDeclaredSize ? 'done' : 'failed');
    if (this.listFileIds('queued').length === 0) this.endTransfer();
    return hasDeclaredSize ? 'done' : 'size_mismatch';
  }

  cancelSession() {
    if (['pending', 'accepted', 'transferring'].includes(this.status)) this.endSession('cancelled');
    return this.status === 'unknown_session' ? this.status : undefined;
  }

  listFileIds(itemStatus) {
    return [...this.itemStatuses.keys()].filter((id) => this.itemStatuses.get(id) === itemStatus);
  }

  countWrongPin() {
    this.wrongPinCount += 1;
    if (this.wrongPinCount % 5 !== 0) return 'wrong_pin';
    this.lockedUntil = this.time + 30_000 * 2 ** (this.wrongPinCount / 5 - 1);
    return 'locked';
  }

  recordRequest() {
    if (this.status === 'transferring') this.deadline = this.time + 15_000;
  }

  endTransfer() {
    const doneCount = this.listFileIds('done').length;
    if (doneCount === this.itemStatuses.size) this.endSession('completed');
    else this.endSession(doneCount > 0 ? 'partial' : 'failed');
  }

  endSession(status) {
    this.status = status;
    this.deadline = this.time + 300_000;
  }
}
