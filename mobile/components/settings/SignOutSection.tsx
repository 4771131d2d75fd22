import { clearWorkspace } from '@tinwire/editor';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useClient } from '../../lib/api/client';
import { useSignOut } from '../../lib/auth/useSignOut';
import { ConfirmSheet, ListGroup, ListRow, showToast } from '../ui';

export function SignOutSection() {
  const { t } = useTranslation('settings');
  const { api, socket } = useClient();
  const signOut = useSignOut();
  const [action, setAction] = useState<'signOut' | 'deleteAccount' | null>(null);

  async function deleteAccount(): Promise<void> {
    // The deletion closes the socket, which would otherwise report the session as expired.
    socket.stop();
    try {
      await api.request('deleteUser');
    } catch (error) {
      socket.start();
      throw error;
    }
    clearWorkspace();
    await signOut();
    showToast(t('deleteAccount.done'));
  }

  return (
    <>
      <ListGroup>
        <ListRow
          icon="log-out-outline"
          title={t('signOut.action')}
          onPress={() => setAction('signOut')}
        />
        <ListRow
          icon="trash-outline"
          title={t('deleteAccount.action')}
          onPress={() => setAction('deleteAccount')}
          destructive
        />
      </ListGroup>
      {action && (
        <ConfirmSheet
          title={t(`${action}.title`)}
          message={t(`${action}.message`)}
          confirmLabel={t(`${action}.confirm`)}
          destructive={action === 'deleteAccount'}
          onConfirm={action === 'deleteAccount' ? deleteAccount : signOut}
          onClose={() => setAction(null)}
        />
      )}
    </>
  );
}
