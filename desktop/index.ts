import * as Sentry from '@sentry/react-native';
import { createSentryReporter } from '@sidehop/core';
import { createRemoteEngine } from '@sidehop/sidecar/rpc-client';
import { createElement } from 'react';
import { AppRegistry } from 'react-native';

import { version } from '../package.json';
import { name, sentryDsn } from './app.json';
import { DesktopApp } from './DesktopApp';
import { getSidecarEndpoint } from './host/sidecarEndpoint';
import { synchronizeWindow } from './host/windowState';
import { createDesktopServices } from './services/desktopServices';

const crashReporter = createSentryReporter(Sentry, { dsn: sentryDsn, release: version });
const engine = createRemoteEngine({ getEndpoint: getSidecarEndpoint, crashReporter });
const appProps = { engine, platformServices: createDesktopServices(version), crashReporter };

function RootComponent() {
  return createElement(DesktopApp, appProps);
}

synchronizeWindow(engine);
AppRegistry.registerComponent(name, () => RootComponent);
