import plist from '@expo/plist';
import { beforeAll, describe, expect, it } from 'vitest';

import { prebuildApp } from './support/expo';
import { readJson, readText } from './support/repository';

async function generateProject(buildFlags = {}) {
  const directory = await prebuildApp('ios', buildFlags);
  const readPlist = async (name) => plist.parse(await readText(directory, 'ios/Sidehop', name));
  return {
    infoPlist: await readPlist('Info.plist'),
    entitlements: await readPlist('Sidehop.entitlements'),
    privacyManifest: await readPlist('PrivacyInfo.xcprivacy'),
    appDelegate: await readText(directory, 'ios/Sidehop/AppDelegate.swift'),
    podfile: await readText(directory, 'ios/Podfile'),
    podfileProperties: await readJson(directory, 'ios/Podfile.properties.json'),
    xcodeProject: await readText(directory, 'ios/Sidehop.xcodeproj/project.pbxproj'),
  };
}

describe('the iOS project', () => {
  let project;

  beforeAll(async () => {
    project = await generateProject();
  });

  it('explains only the permissions that a transfer needs', () => {
    const keys = Object.keys(project.infoPlist).filter((key) => key.endsWith('UsageDescription'));

    expect(keys).toEqual([
      'NSLocalNetworkUsageDescription',
      'NSPhotoLibraryAddUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  it('declares the Bonjour service that the permission probe browses for', async () => {
    const [serviceType] = project.infoPlist.NSBonjourServices;
    const source = await readText('mobile/modules/sidehop-native/ios/LocalNetworkProbe.swift');

    expect(source).toContain(`"${serviceType}"`);
  });

  it('shows received files in the Files app', () => {
    expect(project.infoPlist).toMatchObject({
      UIFileSharingEnabled: true,
      LSSupportsOpeningDocumentsInPlace: true,
    });
  });

  it('follows the system appearance', () => {
    expect(project.infoPlist.UIUserInterfaceStyle).toBe('Automatic');
  });

  it('takes its version from the root package.json', async () => {
    const { version } = await readJson('package.json');

    expect(project.infoPlist.CFBundleShortVersionString).toBe(version);
  });

  it('targets iPhone and iPad', () => {
    expect(project.xcodeProject).toContain('TARGETED_DEVICE_FAMILY = "1,2"');
  });

  it('requires iOS 16.4', () => {
    expect(project.podfileProperties['ios.deploymentTarget']).toBe('16.4');
  });

  it("raises every pod's deployment target, because Xcode 27 rejects one below 15", () => {
    expect(project.podfile).toContain("build_settings['IPHONEOS_DEPLOYMENT_TARGET'] = '16.4'");
  });

  it('declares the scene delegate that the iOS 27 SDK requires', () => {
    const { UISceneConfigurations } = project.infoPlist.UIApplicationSceneManifest;

    expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toMatchObject([
      { UISceneDelegateClassName: '$(PRODUCT_MODULE_NAME).SceneDelegate' },
    ]);
  });

  it('starts React Native only from the scene delegate', () => {
    const [appDelegate, sceneDelegate] = project.appDelegate.split('class SceneDelegate');

    expect(appDelegate).not.toContain('startReactNative');
    expect(sceneDelegate).toContain('startReactNative');
  });

  it('has multicast as its only entitlement', () => {
    expect(project.entitlements).toEqual({ 'com.apple.developer.networking.multicast': true });
  });

  it('declares no tracking and no collected data', () => {
    expect(project.privacyManifest).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
    });
  });

  it.each(['DiskSpace', 'FileTimestamp', 'SystemBootTime', 'UserDefaults'])(
    'declares a reason for using the %s APIs',
    (category) => {
      expect(project.privacyManifest.NSPrivacyAccessedAPITypes).toContainEqual({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: expect.arrayContaining([expect.any(String)]),
      });
    },
  );

  it('copies the privacy manifest into the app', () => {
    expect(project.xcodeProject).toContain('PrivacyInfo.xcprivacy in Resources');
  });
});

describe('the iOS project with build flags', () => {
  let project;

  beforeAll(async () => {
    project = await generateProject({
      SIDEHOP_IOS_MULTICAST: '0',
      SIDEHOP_IOS_BUNDLE_ID: 'com.example.sidehop',
      EXPO_PUBLIC_SENTRY_DSN: 'https://key@sentry.invalid/1',
    });
  });

  it('leaves out the multicast entitlement', () => {
    expect(project.entitlements).toEqual({});
  });

  it('uses the given bundle identifier', () => {
    expect(project.xcodeProject).toMatch(/PRODUCT_BUNDLE_IDENTIFIER = "?com\.example\.sidehop/);
  });

  it('declares crash data when crash reports are on', () => {
    expect(project.privacyManifest.NSPrivacyCollectedDataTypes).toMatchObject([
      {
        NSPrivacyCollectedDataType: 'NSPrivacyCollectedDataTypeCrashData',
        NSPrivacyCollectedDataTypeLinked: false,
      },
    ]);
  });
});
