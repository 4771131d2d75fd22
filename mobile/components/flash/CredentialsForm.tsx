import type { WifiForm } from '@tinwire/flasher';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { VERBATIM_INPUT_PROPS } from '../../lib/verbatimInput';
import { Banner, Button, IconButton, ListGroup, ListRow, TextField } from '../ui';

export function CredentialsForm({ form, isJoining }: { form: WifiForm; isJoining: boolean }) {
  const { t } = useTranslation('flash');
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const passwordRef = useRef<TextInput>(null);
  const { ssidField, passwordField, errorMessage } = form;
  return (
    <>
      <ListGroup>
        <ListRow
          icon="wifi"
          title={form.selectionName}
          trailing={
            <Button
              variant="plain"
              compact
              label={t('wifi.change')}
              disabled={isJoining}
              onPress={form.clearSelection}
            />
          }
        />
      </ListGroup>
      {errorMessage !== undefined && <Banner tone="error" message={errorMessage} />}
      {ssidField && (
        <TextField
          {...VERBATIM_INPUT_PROPS}
          {...ssidField}
          label={t('wifi.ssid')}
          autoFocus
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => passwordRef.current?.focus()}
        />
      )}
      {passwordField && (
        <TextField
          {...VERBATIM_INPUT_PROPS}
          {...passwordField}
          ref={passwordRef}
          label={t('wifi.password')}
          autoFocus={!ssidField}
          secureTextEntry={!isPasswordVisible}
          returnKeyType="go"
          onSubmitEditing={form.submitCredentials}
          trailing={
            <IconButton
              icon={isPasswordVisible ? 'eye-off-outline' : 'eye-outline'}
              size={20}
              color="textSecondary"
              label={t(isPasswordVisible ? 'wifi.hidePassword' : 'wifi.showPassword')}
              onPress={() => setIsPasswordVisible(!isPasswordVisible)}
            />
          }
        />
      )}
    </>
  );
}
