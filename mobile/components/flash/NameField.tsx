import { MAX_DEVICE_NAME_LENGTH } from '@tinwire/protocol';
import { useTranslation } from 'react-i18next';
import { TextField, type TextFieldProps } from '../ui/TextField';

export function NameField(props: Omit<TextFieldProps, 'label'>) {
  const { t } = useTranslation('flash');
  return (
    <TextField
      label={t('name.label')}
      placeholder={t('name.placeholder')}
      maxLength={MAX_DEVICE_NAME_LENGTH}
      returnKeyType="done"
      {...props}
    />
  );
}
