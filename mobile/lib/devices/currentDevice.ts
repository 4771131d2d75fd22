import type { Device } from '@tinwire/protocol';
import { createContext } from 'react';
import { useRequiredContext } from '../useRequiredContext';

export const CurrentDeviceContext = createContext<Device | null>(null);

/** The device of a screen under devices/[id]. Not available inside a sheet's children. */
export function useCurrentDevice(): Device {
  return useRequiredContext(CurrentDeviceContext, 'CurrentDeviceContext');
}
