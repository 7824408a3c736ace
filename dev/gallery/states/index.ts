import type { GalleryStates } from '../types';
import { INCOMING_REQUEST_STATES } from './incomingRequest';
import { RECEIVE_STATES } from './receive';
import { RECEIVED_FILES_STATES } from './receivedFiles';
import { SETTINGS_STATES } from './settings';

export const GALLERY_STATES: GalleryStates = {
  ...RECEIVE_STATES,
  ...INCOMING_REQUEST_STATES,
  ...RECEIVED_FILES_STATES,
  ...SETTINGS_STATES,
};
