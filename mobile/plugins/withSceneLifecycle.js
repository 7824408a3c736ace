const { readFile } = require('node:fs/promises');

const { withAppDelegate, withInfoPlist } = require('expo/config-plugins');

/** The statements of Expo's template that create the window and start React Native in it. */
const WINDOW_CREATION = /#if os\(iOS\)[^#]+window = UIWindow\([^#]+#endif\n+/;
const APPENDED_SCENE_DELEGATE = /\nimport UIKit\n\n\/\/\/ withSceneLifecycle.*/s;

function setSceneManifest(modConfig) {
  modConfig.modResults.UIApplicationSceneManifest = {
    UIApplicationSupportsMultipleScenes: false,
    UISceneConfigurations: {
      UIWindowSceneSessionRoleApplication: [
        {
          UISceneConfigurationName: 'Default',
          UISceneDelegateClassName: '$(PRODUCT_MODULE_NAME).SceneDelegate',
        },
      ],
    },
  };
  return modConfig;
}

async function appendSceneDelegate(modConfig) {
  const { contents } = modConfig.modResults;
  // A prebuild without `--clean` passes in the previous result.
  const appDelegate = contents.replace(WINDOW_CREATION, '').replace(APPENDED_SCENE_DELEGATE, '');
  if (appDelegate === contents) throw new Error('AppDelegate.swift does not match WINDOW_CREATION');
  const sceneDelegate = await readFile(require.resolve('./SceneDelegate.swift'), 'utf8');
  modConfig.modResults.contents = `${appDelegate}\n${sceneDelegate}`;
  return modConfig;
}

/** An app built with the iOS 27 SDK stops at launch without a scene, and Expo 54 declares none. */
module.exports = function withSceneLifecycle(config) {
  return withAppDelegate(withInfoPlist(config, setSceneManifest), appendSceneDelegate);
};
