import type { ErrorCode } from '@sidehop/core';

interface ErrorText {
  /** What happened. Short enough for a file's row. */
  title: string;
  /** The next step. */
  message: string;
}

const UPDATE_BOTH = 'Update Sidehop on both devices, then try again.';
const SEND_AGAIN = 'Send the files again to start a new transfer.';

export const errors: Record<ErrorCode, ErrorText> = {
  invalid_request: { title: 'The request wasn’t understood', message: UPDATE_BOTH },
  invalid_path: {
    title: 'A file name isn’t allowed',
    message: 'Rename the file or shorten its path, then send it again.',
  },
  size_mismatch: {
    title: 'The file arrived incomplete',
    message: 'It wasn’t kept. Send it again.',
  },
  wrong_pin: { title: 'Wrong PIN', message: 'Check the PIN on the other device and try again.' },
  invalid_signature: {
    title: 'This device couldn’t be verified',
    message: 'Try again. If it keeps happening, regenerate this device’s identity in Settings.',
  },
  declined: {
    title: 'Request declined',
    message: 'Ask the other person to accept, then try again.',
  },
  not_verified: { title: 'The PIN wasn’t entered', message: SEND_AGAIN },
  not_found: { title: 'The other device doesn’t support this', message: UPDATE_BOTH },
  unknown_session: {
    title: 'The transfer was interrupted',
    message: 'Sidehop may have restarted on the other device. Send the files again.',
  },
  unknown_file: { title: 'The file wasn’t expected', message: 'Send it again in a new transfer.' },
  busy: { title: 'Another transfer is running', message: 'Wait for it to finish, then try again.' },
  invalid_state: {
    title: 'The transfer has already moved on',
    message: 'Check the other device, then try again.',
  },
  offset_mismatch: { title: 'The file couldn’t be resumed', message: 'Send it again.' },
  expired: { title: 'PIN expired', message: 'A PIN lasts 5 minutes. Send again to get a new one.' },
  cancelled: { title: 'Cancelled', message: SEND_AGAIN },
  request_too_large: {
    title: 'Too much for one transfer',
    message: 'Split it up and send it in parts.',
  },
  locked: { title: 'Too many wrong PINs', message: 'Wait for the timer, then try again.' },
  rate_limited: { title: 'Too many requests', message: 'Wait a minute, then try again.' },
  write_failed: {
    title: 'Couldn’t be saved',
    message: 'Check the download folder on the receiving device, then send again.',
  },
  insufficient_storage: {
    title: 'Not enough storage',
    message: 'Free up space on the receiving device, then send again.',
  },
  identity_mismatch: {
    title: 'Device identity mismatch',
    message:
      'A different device answered at this address, so Sidehop sent it nothing. Scan again and compare fingerprints.',
  },
  unreachable: {
    title: 'Can’t reach the device',
    message: 'Check that it’s on the same network, with Ready to receive turned on.',
  },
  connection_lost: {
    title: 'Connection lost',
    message: 'Check that both devices are on the same network, then send again.',
  },
  invalid_response: { title: 'The answer wasn’t understood', message: UPDATE_BOTH },
  source_changed: {
    title: 'Changed while sending',
    message: 'Wait until the file is no longer being edited, then send it again.',
  },
  source_unreadable: {
    title: 'Couldn’t be read',
    message: 'Check that the file still exists and opens, then choose it again.',
  },
  not_trusted: {
    title: 'This device isn’t trusted yet',
    message: 'Try again, compare its fingerprint and choose Trust.',
  },
  no_network: {
    title: 'Connect to Wi-Fi or a LAN',
    message: 'Sidehop needs a local network, but not the internet. A phone’s hotspot works too.',
  },
  listen_failed: {
    title: 'Receiving couldn’t start',
    message: 'Check that Sidehop is allowed to use the network, then try again.',
  },
  invalid_address: {
    title: 'That isn’t a local IP address',
    message: 'It should look like 192.168.1.24 or 192.168.1.24:48621.',
  },
  invalid_argument: { title: 'That value can’t be used', message: 'Check it and try again.' },
  download_directory_unavailable: {
    title: 'The download folder isn’t available',
    message: 'Choose another one in Settings.',
  },
  file_missing: {
    title: 'The file was moved or deleted',
    message: 'Look for it in your file manager, or remove it from the list.',
  },
  delete_failed: {
    title: 'Couldn’t delete the file',
    message: 'Close any app that is using it, then try again.',
  },
  secret_store_unavailable: {
    title: 'Secure storage is locked',
    message: 'Sidehop keeps its key there. Unlock this device or its keychain, then try again.',
  },
  persistence_failed: {
    title: 'Sidehop couldn’t save its data',
    message: 'Free up some space on this device, then try again.',
  },
  engine_unavailable: {
    title: 'Sidehop stopped unexpectedly',
    message: 'Try again in a moment. If that doesn’t help, close and reopen the app.',
  },
  internal_error: {
    title: 'Something went wrong',
    message: 'Try again. If it keeps happening, close and reopen Sidehop.',
  },
};
