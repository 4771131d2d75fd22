/**
 * Calls `callback` at once and then at most every `intervalMs`. Of the values that arrive in
 * between, the last one is always delivered.
 */
export function throttleCalls<Value>(
  callback: (value: Value) => void,
  intervalMs: number,
): (value: Value) => void {
  let isBlocked = false;
  let pendingCall: { value: Value } | null = null;

  return function callThrottled(value) {
    if (isBlocked) {
      pendingCall = { value };
      return;
    }
    isBlocked = true;
    pendingCall = null;
    setTimeout(() => {
      isBlocked = false;
      if (pendingCall) {
        callThrottled(pendingCall.value);
      }
    }, intervalMs);
    callback(value);
  };
}
