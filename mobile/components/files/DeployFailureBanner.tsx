import { describeStatus } from '@tinwire/editor';
import type { DeployFailure } from '@tinwire/protocol';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ViewStyle } from 'react-native';
import { useLocale } from '../../lib/i18n/locale';
import { useSocketEvent } from '../../lib/socket/useSocketEvent';
import { Banner } from '../ui';

/** A file that passes the check can still fail when the board starts it. */
export function DeployFailureBanner({ deviceId, style }: { deviceId: string; style: ViewStyle }) {
  const { t } = useTranslation('editor');
  const locale = useLocale();
  const [failure, setFailure] = useState<DeployFailure | null>(null);
  useSocketEvent('deploy', (event) => {
    if (event.deviceId === deviceId) setFailure(event.failure);
  });
  if (!failure) return null;

  const { title, description } = describeStatus({ kind: 'failed', failure }, t, locale);
  return (
    <Banner
      tone="error"
      message={`${title}. ${description}`}
      action={{ label: t('statusActions.dismiss'), onPress: () => setFailure(null) }}
      style={style}
    />
  );
}
