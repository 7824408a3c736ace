import type { ReactNode } from 'react';

import { Row, type RowProps } from '../primitives';
import { FileArtwork, type FileKind } from './artwork/FileArtwork';
import { FileName } from './FileName';

interface FileListRowProps extends Omit<RowProps, 'title' | 'titleElement'> {
  name: string;
  kind: FileKind;
  /** Drawn in place of the artwork for `kind`. */
  thumbnail?: ReactNode;
}

export function FileListRow({ name, kind, thumbnail, ...rowProps }: FileListRowProps) {
  return (
    <Row
      title={name}
      titleElement={<FileName name={name} color={rowProps.titleColor} />}
      leading={thumbnail ?? <FileArtwork kind={kind} />}
      {...rowProps}
    />
  );
}
