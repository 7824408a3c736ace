import { execFileSync, execSync } from 'node:child_process';
import { cpSync, readFileSync } from 'node:fs';

import { beforeAll, expect, it } from 'vitest';

import { registerCleanup, registerFixture, waitUntil } from '../contracts/fixture';
import { createTemporaryDirectory } from '../contracts/nodeResources';
import { createRemoteClient } from './remoteClient';
import { requestUpgrade } from './requestUpgrade';
import { spawnSidecar } from './spawnSidecar';

// These sidecars use the computer's real interfaces, so no test here makes one receive or scan.

const EMPTY_KEYCHAIN =
  'exports.AsyncEntry = class { getSecret() { return null; } setSecret() {} };';
const LOCKED_KEYCHAIN = 'exports.AsyncEntry = class { getSecret() { throw new Error(); } };';

const installation = createTemporaryDirectory();
const home = registerFixture(createTemporaryDirectory);
const closeAfterTest = registerCleanup();

beforeAll(() => {
  execSync('npm run -s build:sidecar');
  cpSync('sidecar/dist', installation.directory, { recursive: true });
  return installation.dispose;
});

/** `keychainSource` replaces the native addon, so that the computer's keychain stays untouched. */
async function startSidecar(keychainSource = EMPTY_KEYCHAIN) {
  const env = {
    ...process.env,
    HOME: home.directory,
    USERPROFILE: home.directory,
    NAPI_RS_NATIVE_LIBRARY_PATH: home.writeFile('keychain.cjs', keychainSource),
  };
  const args = [installation.getPath('main.cjs'), '--data-dir', 'data'];
  return closeAfterTest(await spawnSidecar(args, { cwd: home.directory, env }));
}

async function connectToSidecar(keychainSource) {
  const { endpoint } = await startSidecar(keychainSource);
  const client = createRemoteClient(async () => endpoint);
  await waitUntil(() => ['ready', 'failed'].includes(client.state.startup.status));
  return client;
}

it('starts up outside the checkout', async () => {
  const { state } = await connectToSidecar();

  expect(state).toMatchObject({
    startup: { status: 'ready' },
    downloadDirectory: { status: 'available', label: 'Downloads/Sidehop' },
  });
});

it('contains a keychain addon that loads', () => {
  const script = "typeof require('@napi-rs/keyring').AsyncEntry";

  const output = execFileSync(process.execPath, ['-p', script], { cwd: installation.directory });

  expect(String(output).trim()).toBe('function');
});

it('reports a locked keychain to the screen', async () => {
  const { state } = await connectToSidecar(LOCKED_KEYCHAIN);

  expect(state.startup).toEqual({ status: 'failed', errorCode: 'secret_store_unavailable' });
});

it.each([
  ['works', EMPTY_KEYCHAIN],
  ['is locked', LOCKED_KEYCHAIN],
])('writes no private key to a file when the keychain %s', async (_description, source) => {
  await connectToSidecar(source);

  const contents = home.listFiles().map((path) => readFileSync(home.getPath(path), 'utf8'));

  expect(contents.join()).not.toContain('PRIVATE KEY');
});

it.each([
  ['a missing token', { token: undefined }, 401],
  ['a wrong token', { token: '0'.repeat(64) }, 401],
  ['a foreign origin', { origin: 'https://example.com' }, 403],
])('refuses %s', async (_description, overrides, expectedStatus) => {
  const { port, token } = (await startSidecar()).endpoint;

  expect(await requestUpgrade(port, { token, ...overrides })).toBe(expectedStatus);
});

it('exits when its host closes stdin', async () => {
  const { child, exitCode } = await startSidecar();

  child.stdin.end();

  expect(await exitCode).toBe(0);
});
