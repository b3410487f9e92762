import { createContext, useContext } from 'react';
import type { PlatformServices } from '../platform/PlatformServices';

export const PlatformContext = createContext<PlatformServices | null>(null);

export function usePlatform(): PlatformServices {
  const services = useContext(PlatformContext);
  if (!services) throw new Error('usePlatform was called outside PlatformContext.');
  return services;
}
