import type { DeviceSummary } from '../api';
import '../page/overview.css';
import { DeviceFrame } from './DeviceFrame';

const PAIR_GUIDE = {
  summary:
    'Two phones on a network of their own. They exchange real files over TLS, and nothing leaves this computer.',
  steps: [
    'On one phone, tap the other under Nearby.',
    'Choose files, a folder, photos or text, and send.',
    'Accept on the other phone, then enter the PIN that it shows.',
  ],
};

const LAN_GUIDE = {
  summary: 'This device is on your real network, so it exchanges files with the installed app.',
  steps: [
    'Open Sidehop on a device on the same network.',
    'Turn on Ready to receive on one of the two.',
    'On the other, tap it under Nearby and choose what to send.',
  ],
};

export function Overview({ devices }: { devices: DeviceSummary[] }) {
  const guide = devices.length > 1 ? PAIR_GUIDE : LAN_GUIDE;
  return (
    <main className="overview">
      <link rel="stylesheet" href="/app.css" precedence="default" />
      <div className="guide">
        <h1>
          Sidehop <span>preview</span>
        </h1>
        <p>{guide.summary}</p>
        <ol>
          {guide.steps.map((step) => (
            <li key={step}>{step}</li>
          ))}
        </ol>
      </div>
      <div className="devices">
        {devices.map((device) => (
          <DeviceFrame key={device.id} device={device} />
        ))}
      </div>
    </main>
  );
}
