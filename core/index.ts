// Types and pure rules. `createEngine` is exported from `@sidehop/core/engine`, so that an
// interface whose engine runs in another process does not bundle one.

export * from './crash/scrubCrashEvent';
export * from './crash/sentryReporter';
export * from './discovery/parseAddress';
export type * from './discovery/types';
export * from './engine/commandNames';
export * from './engine/initialState';
export type * from './engine/types';
export * from './history/category';
export * from './history/types';
export { parseDeviceName } from './identity/deviceName';
export * from './identity/types';
export type * from './interfaces/clock';
export type * from './interfaces/crashReporter';
export type * from './interfaces/cryptoProvider';
export type * from './interfaces/downloadStorage';
export type * from './interfaces/engineAdapters';
export type * from './interfaces/fileSource';
export type * from './interfaces/network';
export type * from './interfaces/stores';
export type * from './interfaces/transport';
export * from './protocol/constants';
export * from './protocol/errors';
export type * from './receive/types';
export type * from './send/types';
export type * from './settings/types';
export * from './support/async';
export * from './support/bytes';
export * from './support/cryptoProvider';
export * from './support/page';
export * from './support/readQueue';
export * from './support/systemClock';
export * from './transfer/types';
export * from './trust/assessTrust';
export type * from './trust/types';
