import { useState } from 'react';

import { getDeviceApiPath, getDevicePagePath, type DeviceSummary } from '../api';
import { fetchJson } from './fetchJson';

export function DeviceFrame({ device }: { device: DeviceSummary }) {
  const [isWifiOn, setIsWifiOn] = useState(device.isWifiOn);
  const pagePath = getDevicePagePath(device.id);

  function switchWifi(isOn: boolean) {
    const path = getDeviceApiPath(device.id, 'wifi', { isOn: String(isOn) });
    setIsWifiOn(isOn);
    fetchJson(path, { method: 'PUT' }).catch(() => setIsWifiOn(!isOn));
  }

  return (
    <section className="device" aria-label={device.label}>
      <header>
        <h2>{device.label}</h2>
        {isWifiOn !== null && (
          <label>
            Wi-Fi
            <input
              type="checkbox"
              role="switch"
              checked={isWifiOn}
              onChange={(event) => switchWifi(event.target.checked)}
            />
          </label>
        )}
        <a href={pagePath} target="_blank" rel="noreferrer">
          Open full size
        </a>
      </header>
      <iframe src={pagePath} title={device.label} />
    </section>
  );
}
