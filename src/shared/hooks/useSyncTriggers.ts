import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';

/** Calls `sync` on mount, on reconnection and on return to the foreground. `sync` must be stable. */
export function useSyncTriggers(sync: () => void): void {
  useEffect(() => {
    sync();
    const unsubscribers = [onlineManager, focusManager].map((manager) =>
      manager.subscribe((isActive) => isActive && sync()),
    );
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [sync]);
}
