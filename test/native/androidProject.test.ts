import { existsSync } from 'node:fs';
import { readFile, readdir } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import configPlugins from 'expo/config-plugins';
import { strFromU8, unzipSync } from 'fflate';
import { beforeAll, describe, expect, it } from 'vitest';

import { listLinkedModules, prebuildApp } from './support/expo';
import { readJson, readText } from './support/repository';

const { AndroidConfig, XML } = configPlugins;

let projectDirectory;
let manifest;
let application;

async function parseManifest(text) {
  return (await XML.parseXMLAsync(text)).manifest;
}

async function readGradleProperty(name) {
  const text = await readText(projectDirectory, 'gradle.properties');
  return AndroidConfig.Properties.parsePropertiesFile(text).find(({ key }) => key === name).value;
}

/** Reads the manifests of the linked libraries, from their sources and their prebuilt archives. */
async function readLibraryManifests() {
  const texts = [];
  for (const { sourceDirectory } of await listLinkedModules('android')) {
    for (const file of await readdir(sourceDirectory, { recursive: true })) {
      const filePath = path.join(sourceDirectory, file);
      if (/^src.main.AndroidManifest.*\.xml$/.test(file)) texts.push(await readText(filePath));
      if (!file.endsWith('.aar')) continue;
      texts.push(strFromU8(unzipSync(await readFile(filePath))['AndroidManifest.xml']));
    }
  }
  return Promise.all(texts.map(parseManifest));
}

/** Applies the manifest merger's rule: every declared permission, except those marked `remove`. */
function mergePermissions(manifests) {
  const entries = manifests.flatMap((source) => source['uses-permission'] ?? []);
  const names = new Set(entries.map(({ $ }) => $['android:name']));
  for (const { $ } of entries) if ($['tools:node'] === 'remove') names.delete($['android:name']);
  return [...names].map((name) => name.replace('android.permission.', '')).sort();
}

beforeAll(async () => {
  projectDirectory = path.join(await prebuildApp('android'), 'android');
  manifest = await parseManifest(
    await readText(projectDirectory, 'app/src/main/AndroidManifest.xml'),
  );
  [application] = manifest.application;
});

describe('the merged manifest', () => {
  let libraryManifests;

  beforeAll(async () => {
    libraryManifests = await readLibraryManifests();
  });

  it('is merged from library sources and archives', () => {
    expect(mergePermissions(libraryManifests)).toEqual(
      expect.arrayContaining(['CHANGE_WIFI_MULTICAST_STATE', 'SCHEDULE_EXACT_ALARM']),
    );
  });

  it('requests only the permissions that a transfer needs', () => {
    expect(mergePermissions([manifest, ...libraryManifests])).toEqual([
      'ACCESS_MEDIA_LOCATION',
      'ACCESS_NETWORK_STATE',
      'ACCESS_WIFI_STATE',
      'CHANGE_NETWORK_STATE',
      'CHANGE_WIFI_MULTICAST_STATE',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_DATA_SYNC',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'VIBRATE',
      'WAKE_LOCK',
    ]);
  });

  it("replaces the type of notifee's foreground service with dataSync", () => {
    const libraryService = libraryManifests
      .flatMap((library) => library.application?.[0].service ?? [])
      .find(({ $ }) => $['android:foregroundServiceType'] === 'shortService');

    expect(application.service.map(({ $ }) => $)).toEqual([
      {
        'android:name': libraryService.$['android:name'],
        'android:exported': 'false',
        'android:foregroundServiceType': 'dataSync',
        'tools:replace': 'android:foregroundServiceType',
      },
    ]);
  });
});

describe('the Android project', () => {
  it('disables backups', () => {
    expect(application.$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  it.each(['cloud-backup', 'device-transfer'])('excludes both stores from %s', async (section) => {
    const text = await readText(projectDirectory, 'app/src/main/res/xml/data_extraction_rules.xml');
    const [rules] = (await XML.parseXMLAsync(text))['data-extraction-rules'][section];

    expect(rules.exclude.map(({ $ }) => $.domain)).toEqual(
      expect.arrayContaining(['file', 'sharedpref']),
    );
  });

  it('takes its version from the root package.json', async () => {
    const { version } = await readJson('package.json');

    expect(await readText(projectDirectory, 'app/build.gradle')).toContain(
      `versionName "${version}"`,
    );
  });

  it.each([
    ['android.minSdkVersion', '29'],
    ['hermesEnabled', 'true'],
    ['newArchEnabled', 'true'],
  ])('sets %s to %s', async (name, expected) => {
    expect(await readGradleProperty(name)).toBe(expected);
  });

  it("names a Maven repository that holds notifee's core", async () => {
    const [{ url }] = JSON.parse(await readGradleProperty('android.extraMavenRepos'));

    expect(await readdir(path.join(fileURLToPath(url), 'app/notifee/core'))).toContain(
      'maven-metadata.xml',
    );
  });

  it.each([
    'drawable/ic_notification.xml',
    'drawable-night-xxhdpi/splashscreen_logo.png',
    'mipmap-anydpi-v26/ic_launcher.xml',
    'mipmap-xxhdpi/ic_launcher_monochrome.webp',
  ])('has the resource %s', (resource) => {
    expect(existsSync(path.join(projectDirectory, 'app/src/main/res', resource))).toBe(true);
  });
});
