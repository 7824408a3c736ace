import { resolve } from 'node:path';
import { parseArgs } from 'node:util';

import { runSidecar } from './runSidecar';
import { getSystemDefaults } from './system/defaults';
import { createKeychainSecretStore } from './system/keychainSecretStore';

const { values } = parseArgs({ options: { 'data-dir': { type: 'string' } } });
const customDataDirectory = values['data-dir'] && resolve(values['data-dir']);
const defaults = getSystemDefaults();

void runSidecar({
  ...defaults,
  dataDirectory: customDataDirectory || defaults.dataDirectory,
  secretStore: createKeychainSecretStore(customDataDirectory),
});
