// The entry point of the preview's pages: one device at its own path, and the overview elsewhere.

import { createRemoteEngine, type RpcEndpoint } from '@sidehop/sidecar/rpc-client';
import { SidehopApp } from '@sidehop/ui';
import type { ReactElement } from 'react';
import { createRoot } from 'react-dom/client';

import { DEVICE_LIST_PATH, getDeviceApiPath, getDevicePagePath, type DeviceSummary } from '../api';
import { fetchJson } from './fetchJson';
import { Overview } from './Overview';
import { createBrowserServices } from './platformServices';

function createDeviceApp(device: DeviceSummary): ReactElement {
  const engine = createRemoteEngine({
    getEndpoint: () => fetchJson<RpcEndpoint>(getDeviceApiPath(device.id, 'endpoint')),
  });
  return (
    <SidehopApp
      engine={engine}
      platformServices={createBrowserServices(device)}
      crashReporter={{ reportError: console.error }}
    />
  );
}

async function renderPage(): Promise<void> {
  const devices = await fetchJson<DeviceSummary[]>(DEVICE_LIST_PATH);
  const device = devices.find(({ id }) => getDevicePagePath(id) === window.location.pathname);
  const root = createRoot(document.getElementById('root') as HTMLElement);
  root.render(device ? createDeviceApp(device) : <Overview devices={devices} />);
}

void renderPage();
