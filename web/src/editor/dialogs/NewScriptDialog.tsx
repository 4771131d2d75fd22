import {
  createTemplateContent,
  suggestFilename,
  toScriptFilename,
  validateFilename,
  type Scripts,
} from '@tinwire/editor';
import type { Chip } from '@tinwire/protocol';
import { useState, type SubmitEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../shared/i18n';
import { Button } from '../../shared/ui/Button';
import { Dialog } from '../../shared/ui/Dialog';
import { Notice } from '../../shared/ui/Notice';
import { Code } from '../Code';
import styles from './NewScriptDialog.module.css';
import { Picker } from './Picker';

const BLANK_TEMPLATE_ID = '';

interface NewScriptDialogProps {
  scripts: Scripts;
  chip: Chip;
  onClose: () => void;
}

export function NewScriptDialog({ scripts, chip, onClose }: NewScriptDialogProps) {
  const { t } = useTranslation('editor');
  const locale = useLocale();
  const [templateId, setTemplateId] = useState(BLANK_TEMPLATE_ID);
  const [typedName, setTypedName] = useState<string>();
  const [nameError, setNameError] = useState<string>();
  const examples = scripts.examplesQuery.data ?? [];
  const example = examples.find(({ id }) => id === templateId) ?? null;
  const name = typedName ?? suggestFilename(example, scripts.filenames);

  function submitForm(event: SubmitEvent) {
    event.preventDefault();
    const error = validateFilename(toScriptFilename(name), scripts.filenames, t);
    setNameError(error);
    if (error) return;
    scripts.createScript(name, example);
    onClose();
  }

  return (
    <Dialog
      isWide
      title={t('newScript.title')}
      description={t('newScript.description')}
      onClose={onClose}
    >
      {!scripts.examplesQuery.data && (
        <Notice tone="info" title={t('newScript.templatesUnavailable')} />
      )}
      <Picker
        label={t('newScript.templates')}
        options={[
          {
            id: BLANK_TEMPLATE_ID,
            title: t('newScript.blankTitle'),
            description: t('newScript.blankDescription'),
          },
          ...examples.map(({ id, title, summary }) => ({
            id,
            title: title[locale],
            description: summary[locale],
          })),
        ]}
        selectedId={templateId}
        onSelect={setTemplateId}
      >
        <pre key={templateId} tabIndex={0} className={styles.preview}>
          <Code source={createTemplateContent(example, chip)} />
        </pre>
      </Picker>
      {nameError && <Notice tone="error" title={nameError} />}
      <form className={styles.form} onSubmit={submitForm}>
        <label>
          {t('newScript.name')}
          <input
            value={name}
            spellCheck={false}
            aria-invalid={nameError !== undefined}
            onChange={(event) => {
              setTypedName(event.target.value);
              setNameError(undefined);
            }}
          />
        </label>
        <Button type="submit" variant="primary" label={t('newScript.create')} />
      </form>
    </Dialog>
  );
}
