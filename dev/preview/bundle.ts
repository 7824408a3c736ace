import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { transformAsync } from '@babel/core';
import { build, type BuildOptions, type OnLoadResult, type Plugin } from 'esbuild';

import { REPOSITORY_DIRECTORY } from '../repositoryDirectory';

/** The content of each file of a page, by URL path. */
export type BrowserBundle = Map<string, Uint8Array>;

export type BundleMode = 'development' | 'production';

export const PAGE_PATH = '/index.html';

/** In development, this library file checks that the Babel plugin has processed it. */
const WORKLETS_SELF_TEST_PATH = /react-native-worklets.lib.module.initializers\.js$/;

async function compileWorklets(filename: string, source: string): Promise<OnLoadResult> {
  const result = await transformAsync(source, {
    filename,
    cwd: import.meta.dirname,
    babelrc: false,
    configFile: false,
    sourceMaps: 'inline',
    presets: ['@babel/preset-typescript'],
    plugins: ['react-native-worklets/plugin'],
  });
  return { contents: result?.code ?? '', loader: 'jsx' };
}

/** Reanimated finds the values that an animated style depends on in the Babel plugin's output. */
const workletsPlugin: Plugin = {
  name: 'worklets',
  setup(pluginBuild) {
    pluginBuild.onLoad({ filter: /\.tsx?$/ }, async (file) => {
      const source = await readFile(file.path, 'utf8');
      return source.includes('react-native-reanimated') ? compileWorklets(file.path, source) : null;
    });
    pluginBuild.onLoad({ filter: WORKLETS_SELF_TEST_PATH }, async (file) =>
      compileWorklets(file.path, await readFile(file.path, 'utf8')),
    );
  },
};

/** The set-up that react-native-web documents. Only libraries have `.web.js` files. */
const REACT_NATIVE_WEB_OPTIONS: BuildOptions = {
  alias: { 'react-native': 'react-native-web' },
  resolveExtensions: ['.web.js', '.tsx', '.ts', '.js', '.json'],
  mainFields: ['browser', 'module', 'main'],
  banner: { js: 'var process = { env: {} };' },
};

/** Builds, in memory, a page that runs `entryPoint`, which renders into `#root`. */
export async function buildBrowserBundle(
  entryPoint: string,
  mode: BundleMode = 'development',
): Promise<BrowserBundle> {
  const { outputFiles } = await build({
    ...REACT_NATIVE_WEB_OPTIONS,
    entryPoints: {
      app: path.resolve(entryPoint),
      index: path.join(import.meta.dirname, 'page/index.html'),
      base: path.join(import.meta.dirname, 'page/base.css'),
    },
    define: {
      __DEV__: String(mode === 'development'),
      'process.env.NODE_ENV': JSON.stringify(mode),
      global: 'globalThis',
    },
    absWorkingDir: REPOSITORY_DIRECTORY,
    outdir: 'dist',
    write: false,
    bundle: true,
    platform: 'browser',
    jsx: 'automatic',
    sourcemap: true,
    loader: { '.html': 'copy', '.png': 'dataurl', '.svg': 'dataurl', '.woff2': 'file' },
    plugins: [workletsPlugin],
    logLevel: 'silent',
  });
  return new Map(outputFiles.map((file) => [`/${path.basename(file.path)}`, file.contents]));
}
