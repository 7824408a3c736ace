import { createContext, useContext } from 'react';

import type { PlatformServices } from './types';

export const PlatformServicesContext = createContext<PlatformServices | null>(null);

export function usePlatformServices(): PlatformServices {
  const platformServices = useContext(PlatformServicesContext);
  if (!platformServices) throw new Error('PlatformServicesContext has no provider.');
  return platformServices;
}
