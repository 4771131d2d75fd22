import {
  OFFLINE_ALERT_DELAY_MS,
  type AlertEvent,
  type CodedMessage,
  type Locale,
  type MessageParameters,
} from '@tinwire/protocol';
import { alertDetails, alertTitles } from './alertTexts';
import { formatMessage } from './formatMessage';
import { formatVariableLabel } from './formatVariableLabel';
import { interpolateParameters } from './messageTable';

const SECOND_MS = 1000;
const MINUTE_MS = 60 * SECOND_MS;

type Alert = Omit<AlertEvent, 'id' | 'deviceId' | 'ts' | 'read'>;

/** The words of an alert, for the Alerts screen and for its push. */
export function formatAlert(alert: Alert, locale: Locale): { title: string; detail: string } {
  const defaultTitle = interpolateParameters(alertTitles[alert.kind][locale], { key: alert.key });
  return { title: alert.message || defaultTitle, detail: formatDetail(alert, locale) };
}

function formatDetail(alert: Alert, locale: Locale): string {
  const { kind, key, parameters, cause } = alert;
  switch (kind) {
    case 'limit':
      return formatCrossing(alert, locale);
    case 'output_timeout': {
      const duration = formatDuration(Number(parameters.durationMs), locale);
      return interpolateDetail(kind, locale, { label: formatVariableLabel(key), duration });
    }
    case 'condition':
    case 'offline':
    case 'online':
      return interpolateDetail(kind, locale, { key, minutes: OFFLINE_ALERT_DELAY_MS / MINUTE_MS });
    case 'sensor_fault':
    case 'script_failing':
    case 'script_rolled_back':
    case 'script_stopped':
      return cause ? formatCause(cause, locale) : '';
  }
}

function formatCrossing({ key, value, limit, parameters }: Alert, locale: Locale): string {
  if (value === null || limit === null) return '';
  const side = value > limit ? 'above' : 'below';
  return interpolateDetail(value === limit ? 'atLimit' : side, locale, {
    label: formatVariableLabel(key),
    value: [formatNumber(value, locale), parameters.unit].filter(Boolean).join('\u00A0'),
    limit: formatNumber(limit, locale),
  });
}

function formatCause(message: CodedMessage, locale: Locale): string {
  const cause = formatMessage(message, locale);
  return message.line ? interpolateDetail('line', locale, { line: message.line, cause }) : cause;
}

function formatDuration(durationMs: number, locale: Locale): string {
  return durationMs < MINUTE_MS
    ? `${formatNumber(durationMs / SECOND_MS, locale)}\u00A0s`
    : `${formatNumber(durationMs / MINUTE_MS, locale)}\u00A0min`;
}

function formatNumber(value: number, locale: Locale): string {
  return value.toLocaleString(locale, { maximumFractionDigits: 2 }).replace('-', '−');
}

function interpolateDetail(
  code: keyof typeof alertDetails,
  locale: Locale,
  values: MessageParameters,
) {
  return interpolateParameters(alertDetails[code][locale], values);
}
