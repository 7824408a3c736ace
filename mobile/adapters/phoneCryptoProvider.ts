import { createCryptoProvider } from '@sidehop/core';
import quickCrypto from 'react-native-quick-crypto';

export const phoneCryptoProvider = createCryptoProvider(quickCrypto);
