import fs from 'node:fs';
import { join } from 'node:path';

import { Platform } from 'react-native';

import { fakeSidehopNative } from './native/sidehopNative';

const DEFINITION_PATH = Platform.select({
  android: 'android/src/main/java/app/sidehop/nativemodule/SidehopNativeModule.kt',
  ios: 'ios/SidehopNativeModule.swift',
});

it('fakes exactly the functions that the native source defines', () => {
  const path = join(__dirname, '../../mobile/modules/sidehop-native', DEFINITION_PATH);

  const definitions = fs.readFileSync(path, 'utf8').matchAll(/Function(?:<.+>)?\("(\w+)"\)/g);

  expect([...definitions].map(([, name]) => name).sort()).toEqual(
    Object.keys(fakeSidehopNative).sort(),
  );
});
