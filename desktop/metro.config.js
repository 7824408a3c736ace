const path = require('node:path');

const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  watchFolders: [path.dirname(__dirname)],
  resolver: {
    blockList: [
      // Metro crashes when it watches a file that MSBuild has locked.
      /[\\/](desktop[\\/](windows|macos)|mobile[\\/](android|ios))[\\/]/,
      /[\\/]node_modules[\\/]react-native-(svg[\\/]windows|windows[\\/](build|target))[\\/]/,
      /\.ProjectImports\.zip$/,
      // React Navigation loads this optional package whenever it is installed, as it is for the
      // phone app. Neither desktop host links its native code.
      /[\\/]node_modules[\\/]react-native-screens[\\/]/,
    ],
  },
});
