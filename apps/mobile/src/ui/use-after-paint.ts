import { startTransition, useEffect, useState } from 'react';

/** Follows a value once the next frame has been drawn. `useDeferredValue` starts at once, and so delays that frame. */
export function useAfterPaint<Value>(value: Value, initial = value): Value {
  const [followed, setFollowed] = useState(initial);
  useEffect(() => {
    const frame = requestAnimationFrame(() => startTransition(() => setFollowed(value)));
    return () => cancelAnimationFrame(frame);
  }, [value]);
  return followed;
}
