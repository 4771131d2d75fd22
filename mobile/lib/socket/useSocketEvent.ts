import type { AppEventOf } from '@tinwire/client';
import type { AppEvent } from '@tinwire/protocol';
import { useEffect, useEffectEvent } from 'react';
import { useClient } from '../api/client';

/** Calls `listener` for each event of `type`, from every device. It need not be memoized. */
export function useSocketEvent<Type extends AppEvent['type']>(
  type: Type,
  listener: (event: AppEventOf<Type>) => void,
): void {
  const { socket } = useClient();
  const handleEvent = useEffectEvent(listener);
  useEffect(() => socket.subscribe(type, (event) => handleEvent(event)), [socket, type]);
}
