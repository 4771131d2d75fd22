import type { ScriptState } from '@tinwire/protocol';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../ui';

interface ScriptStateBannerProps extends Pick<ComponentProps<typeof Banner>, 'action' | 'style'> {
  scriptState: ScriptState;
}

/** Renders nothing unless the script is stopped or failing. */
export function ScriptStateBanner({ scriptState, ...props }: ScriptStateBannerProps) {
  const { t } = useTranslation('devices', { keyPrefix: 'script' });
  switch (scriptState) {
    case 'stopped':
      return <Banner tone="warning" icon="stop-circle-outline" message={t('stopped')} {...props} />;
    case 'failing':
      return <Banner tone="error" message={t('failing')} {...props} />;
    default:
      return null;
  }
}
