import type { DeviceProfile, DownloadDirectoryState } from '@sidehop/core';
import { useState } from 'react';

import { DeviceArtwork } from '../../components';
import { formatDuration } from '../../format';
import { Row, RowGroup } from '../../primitives';
import { useEngine, useEngineState } from '../../state';
import { text } from '../../text';
import { DeviceNameSheet } from './DeviceNameSheet';
import { DownloadDirectorySheet } from './DownloadDirectorySheet';
import { ScanDurationSheet } from './ScanDurationSheet';

type SheetName = 'deviceName' | 'downloadDirectory' | 'scanDuration';

function formatDirectoryName(directory: DownloadDirectoryState): string {
  if (directory.status === 'unavailable') return text.settings.downloadDirectory.unavailable;
  return directory.label.split(/[/\\]/).filter(Boolean).at(-1) ?? directory.label;
}

export function PreferencesCard({ profile }: { profile: DeviceProfile }) {
  const engine = useEngine();
  const directory = useEngineState((state) => state.downloadDirectory);
  const scanSeconds = useEngineState((state) => state.settings.scanSeconds);
  const [sheetName, setSheetName] = useState<SheetName | null>(null);
  const closeSheet = () => setSheetName(null);
  return (
    <>
      <RowGroup>
        <Row
          leading={<DeviceArtwork platform={profile.platform} size={48} />}
          title={profile.name}
          subtitle={text.settings.deviceName.title}
          hasChevron
          onPress={() => setSheetName('deviceName')}
        />
        <Row
          title={text.settings.downloadDirectory.title}
          value={formatDirectoryName(directory)}
          hasChevron
          onPress={() => setSheetName('downloadDirectory')}
        />
        <Row
          title={text.settings.scanDuration.title}
          value={formatDuration(scanSeconds)}
          hasChevron
          onPress={() => setSheetName('scanDuration')}
        />
      </RowGroup>
      {sheetName === 'deviceName' && (
        <DeviceNameSheet
          title={text.settings.deviceName.title}
          hint={text.settings.deviceName.hint}
          currentName={profile.name}
          saveName={(name) => engine.setDeviceName(name)}
          onClose={closeSheet}
        />
      )}
      {sheetName === 'downloadDirectory' && <DownloadDirectorySheet onClose={closeSheet} />}
      {sheetName === 'scanDuration' && <ScanDurationSheet onClose={closeSheet} />}
    </>
  );
}
