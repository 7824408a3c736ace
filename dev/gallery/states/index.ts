import type { GalleryStates } from '../types';
import { RECEIVE_STATES } from './receive';

export const GALLERY_STATES: GalleryStates = {
  ...RECEIVE_STATES,
};
