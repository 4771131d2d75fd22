// Stands in for clock.ts and encoding.ts, which import the Moddable SDK.

export const clock = {
  getUptimeMs: () => Date.now(),
  setTimeout(callback, delayMs) {
    const timeout = setTimeout(callback, delayMs);
    return { cancel: () => clearTimeout(timeout) };
  },
};

export function startPolling(poll) {
  const interval = setInterval(poll, 10);
  return { cancel: () => clearInterval(interval) };
}

export const encoding = {
  encodeUtf8: (text) => new TextEncoder().encode(text),
  decodeUtf8: (bytes) => new TextDecoder().decode(bytes),
};
