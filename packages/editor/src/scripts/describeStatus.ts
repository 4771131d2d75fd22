import {
  MAX_SCRIPT_BYTES,
  MAX_SCRIPT_COUNT,
  type DeployFailure,
  type Locale,
} from '@tinwire/protocol';
import { formatMessage } from '@tinwire/reference';
import type { TFunction } from 'i18next';
import type { ScriptStatus } from './scriptStatus';

export type StatusTone = 'neutral' | 'info' | 'success' | 'warning' | 'error';

const STATUS_TONES: Record<ScriptStatus['kind'], StatusTone> = {
  draft: 'neutral',
  edited: 'neutral',
  stopped: 'neutral',
  deviceOffline: 'neutral',
  sending: 'info',
  waitingForNetwork: 'info',
  waitingForDevice: 'info',
  running: 'success',
  failing: 'warning',
  conflict: 'warning',
  failed: 'error',
  rejected: 'error',
  storageFailed: 'error',
};

const EXPLAINED_REJECTION_CODES = [
  'script-conflict',
  'script-has-errors',
  'too-large',
  'limit-reached',
  'invalid-request',
] as const;

function describeRejection(rejectionCode: string, t: TFunction<'editor'>): string {
  const key = EXPLAINED_REJECTION_CODES.find((code) => code === rejectionCode) ?? 'other';
  return t(`rejections.${key}`, {
    maxKilobytes: MAX_SCRIPT_BYTES / 1024,
    maxScriptCount: MAX_SCRIPT_COUNT,
  });
}

function describeFailure(
  { error, recovery }: DeployFailure,
  t: TFunction<'editor'>,
  locale: Locale,
) {
  const { line } = error;
  return {
    title: line ? t('status.failed.titleWithLine', { line }) : t('status.failed.title'),
    description: `${formatMessage(error, locale)} ${t(`status.failed.${recovery}`)}`,
  };
}

export function describeStatus(status: ScriptStatus, t: TFunction<'editor'>, locale: Locale) {
  const tone = STATUS_TONES[status.kind];
  switch (status.kind) {
    case 'failed':
      return { tone, ...describeFailure(status.failure, t, locale) };
    case 'rejected':
      return {
        tone,
        title: t(`status.rejected.${status.action}`),
        description: describeRejection(status.code, t),
      };
    default:
      return {
        tone,
        title: t(`status.${status.kind}.title`),
        description: t(`status.${status.kind}.description`),
      };
  }
}
