import type { WifiNetwork } from '../flasher';
import { encodeUtf8 } from '../utf8';

const MAX_SSID_BYTES = 32;
const MAX_PASSWORD_BYTES = 64;
const MIN_STRONG_RSSI = -60;
const MIN_FAIR_RSSI = -75;

export function validateSsid(ssid: Uint8Array) {
  if (ssid.length === 0) return 'ssidMissing';
  return ssid.length > MAX_SSID_BYTES ? 'ssidTooLong' : null;
}

export function validatePassword(password: string, { isRequired }: { isRequired: boolean }) {
  if (isRequired && password === '') return 'passwordMissing';
  return encodeUtf8(password).length > MAX_PASSWORD_BYTES ? 'passwordTooLong' : null;
}

/** Credentials are never trimmed, so a space that a keyboard or a paste added gets a hint. */
export function hasOuterSpace(text: string): boolean {
  return text !== text.trim();
}

export function getSignalStrength({ rssi }: WifiNetwork) {
  if (rssi >= MIN_STRONG_RSSI) return 'strong';
  return rssi >= MIN_FAIR_RSSI ? 'fair' : 'weak';
}
