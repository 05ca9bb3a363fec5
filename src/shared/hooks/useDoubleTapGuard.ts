import { useEffect, useState } from 'react';

export const DOUBLE_TAP_WINDOW_MS = 450;

/** True just after mount. Disables a button that appears where the user has just tapped. */
export function useDoubleTapGuard(): boolean {
  const [isGuarded, setIsGuarded] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsGuarded(false), DOUBLE_TAP_WINDOW_MS);
    return () => clearTimeout(timer);
  }, []);
  return isGuarded;
}
