import type { GalleryStates } from '../types';
import { FILE_SELECT_STATES } from './fileSelect';
import { INCOMING_REQUEST_STATES } from './incomingRequest';
import { RECEIVE_STATES } from './receive';
import { RECEIVED_FILES_STATES } from './receivedFiles';
import { SEND_STATES } from './send';
import { SETTINGS_STATES } from './settings';
import { STARTUP_STATES } from './startup';
import { SUMMARY_STATES } from './summary';
import { TRANSFER_STATES } from './transfer';

export const GALLERY_STATES: GalleryStates = {
  ...STARTUP_STATES,
  ...SEND_STATES,
  ...FILE_SELECT_STATES,
  ...TRANSFER_STATES,
  ...SUMMARY_STATES,
  ...RECEIVE_STATES,
  ...INCOMING_REQUEST_STATES,
  ...RECEIVED_FILES_STATES,
  ...SETTINGS_STATES,
};
