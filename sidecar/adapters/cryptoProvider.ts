import crypto from 'node:crypto';

import { createCryptoProvider } from '@sidehop/core';

export const nodeCryptoProvider = createCryptoProvider(crypto);
