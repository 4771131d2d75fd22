import { useMutation } from '@tanstack/react-query';
import { displayNameSchema, MAX_DISPLAY_NAME_LENGTH, type User } from '@tinwire/protocol';
import { openBrowserAsync } from 'expo-web-browser';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles, radius, spacing } from '../../constants/theme';
import { useClient } from '../../lib/api/client';
import { useUpdateUser } from '../../lib/api/user';
import { showErrorToast } from '../../lib/errors';
import { ListGroup, ListRow, PromptSheet, Text } from '../ui';

export function AccountSection({ user }: { user: User }) {
  const { t } = useTranslation('settings');
  const { api } = useClient();
  const updateUser = useUpdateUser();
  const [isRenaming, setIsRenaming] = useState(false);
  const passwordPage = useMutation({
    mutationFn: async () => openBrowserAsync((await api.request('createPasswordLink')).url),
    onError: showErrorToast,
  });

  function validateName(name: string): string | undefined {
    if (displayNameSchema.safeParse(name).success) return undefined;
    return t('account.nameError', { maxLength: MAX_DISPLAY_NAME_LENGTH });
  }

  return (
    <>
      <ListGroup>
        <Profile user={user} />
        <ListRow
          icon="person-outline"
          title={t('account.changeName')}
          onPress={() => setIsRenaming(true)}
          chevron
        />
        <ListRow
          icon="key-outline"
          title={t('account.changePassword')}
          onPress={passwordPage.mutate}
          disabled={passwordPage.isPending}
          chevron
        />
      </ListGroup>
      {isRenaming && (
        <PromptSheet
          title={t('account.changeName')}
          label={t('account.name')}
          initialValue={user.displayName}
          inputProps={{ autoComplete: 'name', autoCapitalize: 'words' }}
          validate={validateName}
          onSubmit={(displayName) => updateUser.mutateAsync({ displayName })}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </>
  );
}

function Profile({ user }: { user: User }) {
  const styles = useStyles();
  const [initial] = user.displayName.toUpperCase();
  return (
    <View style={styles.profile}>
      <View aria-hidden style={styles.avatar}>
        <Text variant="title" color="onAccent" allowFontScaling={false}>
          {initial}
        </Text>
      </View>
      <View style={styles.names}>
        <Text variant="headline">{user.displayName}</Text>
        <Text variant="caption" color="textSecondary" selectable>
          {user.email}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  profile: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  avatar: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: palette.accent,
  },
  names: { flex: 1 },
}));
