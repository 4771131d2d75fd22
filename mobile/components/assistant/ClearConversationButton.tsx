import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useClearConversation } from '../../lib/api/assistant';
import { ConfirmSheet, IconButton } from '../ui';

export function ClearConversationButton({ disabled }: { disabled: boolean }) {
  const { t } = useTranslation('assistant', { keyPrefix: 'history' });
  const { mutateAsync: clearConversation } = useClearConversation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <IconButton
        icon="trash-outline"
        size={22}
        label={t('clear')}
        disabled={disabled}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          destructive
          title={t('clearTitle')}
          message={t('clearMessage')}
          confirmLabel={t('clear')}
          onConfirm={() => clearConversation()}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
