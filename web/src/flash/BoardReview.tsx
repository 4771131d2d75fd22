import type { SetupView } from '@tinwire/flasher';
import { MAX_DEVICE_NAME_LENGTH } from '@tinwire/protocol';
import { downloadOutline } from 'ionicons/icons';
import { useTranslation } from 'react-i18next';
import { Icon } from '../shared/ui/Icon';
import styles from './BoardReview.module.css';
import { Field } from './Field';
import list from './List.module.css';
import { RowTexts } from './RowTexts';

export function BoardReview({ view }: { view: SetupView }) {
  const { t } = useTranslation('flash');
  const { job, facts, firmware, installForm: form } = view;
  const scriptName = job.knownDevice?.scriptName;
  return (
    <>
      <div className={list.list}>
        <div className={styles.summary}>
          <dl>
            {facts.map(({ label, value }) => (
              <div key={label}>
                <dt className={list.caption}>{label}</dt>
                <dd>{value}</dd>
              </div>
            ))}
          </dl>
          {job.knownDevice && <span className={styles.badge}>{t('review.knownBoard')}</span>}
        </div>
        {firmware && (
          <div className={list.row}>
            <Icon icon={downloadOutline} size={20} />
            <RowTexts {...firmware} />
          </div>
        )}
        {scriptName && (
          <label className={list.row}>
            <input
              type="checkbox"
              className={styles.checkbox}
              checked={form.shouldStopScript}
              onChange={(event) => form.setShouldStopScript(event.target.checked)}
            />
            <RowTexts
              title={t('review.stopScript')}
              subtitle={t('review.stopScriptHint', { scriptName })}
            />
          </label>
        )}
      </div>
      <Field
        label={t('name.label')}
        placeholder={t('name.placeholder')}
        maxLength={MAX_DEVICE_NAME_LENGTH}
        value={form.name}
        onChangeText={form.setName}
      />
    </>
  );
}
