import fs from 'node:fs';
import { fileURLToPath } from 'node:url';

import { createCodedError } from './expoModules';
import { platformFiles } from './platformFiles';

const FLAG_GRANT_READ_URI_PERMISSION = 1;

/** What the last viewer showed. The phone has a viewer for PDF files only. */
export const viewer = { text: null };

/** The `ExpoIntentLauncher` native module. */
export const fakeIntentLauncher = {
  async startActivity(action: string, { data, type, flags }) {
    const hasViewer = action === 'android.intent.action.VIEW' && type === 'application/pdf';
    if (!hasViewer) throw createCodedError('ERR_UNEXPECTED');
    const isGranted = flags & FLAG_GRANT_READ_URI_PERMISSION;
    viewer.text = isGranted ? fs.readFileSync(platformFiles.resolvePath(data), 'utf8') : null;
    return { resultCode: 0 };
  },
};

/** The `RNDocumentViewer` native module. */
export const fakeDocumentViewer = {
  async viewDocument(uri: string) {
    if (!uri.endsWith('.pdf')) throw createCodedError('UNABLE_TO_OPEN_FILE_TYPE');
    viewer.text = fs.readFileSync(fileURLToPath(uri), 'utf8');
    return null;
  },
};
