const KIB = 1024;
export const MIB = 1024 * KIB;
const SECOND_MS = 1000;
const MINUTE_MS = 60 * SECOND_MS;

export const PROTOCOL_VERSION = 1;
export const API_PREFIX = '/api/v1';
export const DEFAULT_PORT = 48620;

// Discovery
export const MULTICAST_GROUP = '224.0.0.167';
export const MULTICAST_PORT = 48620;
export const ANNOUNCEMENT_INTERVAL_MS = 2 * SECOND_MS;
export const PROBE_TIMEOUT_MS = 800;
export const PROBE_CONCURRENCY = 32;
export const MAX_DISCOVERED_DEVICE_COUNT = 256;

// Settings
export const MAX_DEVICE_NAME_LENGTH = 32;
export const MIN_SCAN_SECONDS = 10;
export const MAX_SCAN_SECONDS = 60;
export const DEFAULT_SCAN_SECONDS = 25;

// Sessions
export const DECISION_TIMEOUT_MS = 120 * SECOND_MS;
export const STATUS_POLL_INTERVAL_MS = 250;
export const ENDED_SESSION_RETENTION_MS = 5 * MINUTE_MS;

// PIN
export const PIN_LENGTH = 6;
export const PIN_LIFETIME_MS = 5 * MINUTE_MS;
export const MAX_PIN_ATTEMPT_COUNT = 5;
export const BASE_LOCKOUT_MS = 30 * SECOND_MS;
export const MAX_LOCKOUT_MS = 30 * MINUTE_MS;

// Uploads
export const CHUNK_BYTES = 1024 * KIB;
/** Files up to this size are read and saved whole, in batches. */
export const MAX_SMALL_FILE_BYTES = 256 * KIB;
export const MAX_BATCH_FILE_COUNT = 128;
export const CONNECT_TIMEOUT_MS = 4 * SECOND_MS;
export const STALL_TIMEOUT_MS = 5 * SECOND_MS;
export const RECONNECT_INTERVAL_MS = 250;
export const IDLE_TIMEOUT_MS = 15 * SECOND_MS;

// Limits that guard the receiver
export const MAX_HEAD_BYTES = 16 * KIB;
export const MAX_JSON_BODY_BYTES = 4 * KIB;
export const MAX_PREPARE_BODY_BYTES = 64 * MIB;
export const LARGE_PREPARE_BODY_BYTES = 1024 * KIB;
export const MAX_ENTRY_COUNT = 200_000;
export const MAX_PATH_BYTES = 4096;
export const MAX_SEGMENT_BYTES = 255;
export const MAX_TEXT_BYTES = 64 * KIB;
export const MAX_CONNECTION_COUNT = 64;
export const MAX_CONNECTION_COUNT_PER_ADDRESS = 8;
export const HEAD_TIMEOUT_MS = 15 * SECOND_MS;
export const MAX_DECLINE_COUNT = 3;
export const RATE_LIMIT_WINDOW_MS = MINUTE_MS;
