import './adapters/installCrypto';

import { createEngine } from '@sidehop/core/engine';
import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { createElement } from 'react';

import { createPhoneAdapters } from './adapters/phoneAdapters';
import { startLifecycle } from './lifecycle/startLifecycle';
import { PhoneApp } from './PhoneApp';
import { createPhoneServices } from './services/phoneServices';

void SplashScreen.preventAutoHideAsync();

// The engine belongs to the process, so a transfer outlives the activity that Android recreates.
const adapters = createPhoneAdapters();
const engine = createEngine(adapters);
const appProps = {
  engine,
  platformServices: createPhoneServices(),
  crashReporter: adapters.crashReporter,
};

startLifecycle(engine, adapters);
registerRootComponent(() => createElement(PhoneApp, appProps));
