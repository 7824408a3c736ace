import { SAMPLE_STATE } from '../samples/state';
import { createPermissions } from '../platformServices';
import type { GalleryStates } from '../types';

function CrashingNavigator(): never {
  throw new Error('The gallery state scripts this crash.');
}

export const STARTUP_STATES = {
  'startup-loading': { state: { startup: { status: 'loading' } } },
  'startup-creating-identity': { state: { startup: { status: 'creatingIdentity' } } },
  'startup-failed': {
    state: { startup: { status: 'failed', errorCode: 'secret_store_unavailable' } },
  },
  crash: { services: { StackNavigator: CrashingNavigator }, isCrashExpected: true },
  welcome: {
    state: { settings: { ...SAMPLE_STATE.settings, hasCompletedWelcome: false } },
    services: { permissions: createPermissions('undetermined') },
    isMain: true,
  },
} satisfies GalleryStates;
