import type { WifiForm } from '@tinwire/flasher';
import { eyeOffOutline, eyeOutline, wifi } from 'ionicons/icons';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../shared/ui/Button';
import { Icon } from '../shared/ui/Icon';
import { Notice } from '../shared/ui/Notice';
import { Field } from './Field';
import list from './List.module.css';
import { RowTexts } from './RowTexts';

export function CredentialsForm({ form, isJoining }: { form: WifiForm; isJoining: boolean }) {
  const { t } = useTranslation('flash');
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const { ssidField, passwordField, errorMessage } = form;
  return (
    <>
      <div className={list.list}>
        <div className={list.row}>
          <Icon icon={wifi} size={20} />
          <RowTexts title={form.selectionName} />
          <Button
            variant="plain"
            label={t('wifi.change')}
            disabled={isJoining}
            onClick={form.clearSelection}
          />
        </div>
      </div>
      {errorMessage && <Notice tone="error" title={errorMessage} />}
      {ssidField && <Field {...ssidField} label={t('wifi.ssid')} autoFocus />}
      {passwordField && (
        <Field
          {...passwordField}
          label={t('wifi.password')}
          type={isPasswordVisible ? 'text' : 'password'}
          autoFocus={!ssidField}
          trailing={
            <Button
              icon={isPasswordVisible ? eyeOffOutline : eyeOutline}
              label={t(isPasswordVisible ? 'wifi.hidePassword' : 'wifi.showPassword')}
              isLabelHidden
              onClick={() => setIsPasswordVisible(!isPasswordVisible)}
            />
          }
        />
      )}
    </>
  );
}
