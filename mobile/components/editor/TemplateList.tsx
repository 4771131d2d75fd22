import { suggestFilename, toScriptFilename, useScripts, validateFilename } from '@tinwire/editor';
import type { Example } from '@tinwire/protocol';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ColorName } from '../../constants/theme';
import { useCurrentDevice } from '../../lib/devices/currentDevice';
import { VERBATIM_INPUT_PROPS } from '../../lib/verbatimInput';
import { useLocale } from '../../lib/i18n/locale';
import { goBack } from '../../lib/navigation';
import {
  Banner,
  ListGroup,
  ListRow,
  PromptSheet,
  ScrollScreen,
  Spinner,
  StackHeader,
  Text,
  type IconName,
} from '../ui';

const EXAMPLE_ICONS: Partial<Record<string, IconName>> = {
  hello: 'hand-left-outline',
  blink: 'bulb-outline',
  climate: 'thermometer-outline',
  thermostat: 'flame-outline',
  greenhouse: 'leaf-outline',
  weather: 'partly-sunny-outline',
  freezer: 'snow-outline',
  equipment: 'pulse-outline',
  water_tank: 'water-outline',
  robot: 'car-sport-outline',
  tracker: 'navigate-outline',
  sign: 'text-outline',
  led_art: 'color-palette-outline',
  doorbell: 'notifications-outline',
};

const CATEGORY_COLORS: Partial<Record<string, ColorName>> = {
  home: 'statusSuccess',
  monitoring: 'chartBlue',
  motion: 'chartTeal',
  media: 'chartPurple',
};

/** Creates a script from a template, and returns to the Editor. */
export function TemplateList() {
  const { t } = useTranslation(['editor', 'common']);
  const locale = useLocale();
  const device = useCurrentDevice();
  const { examplesQuery, filenames, createScript } = useScripts(device);
  const [choice, setChoice] = useState<{ example: Example | null }>();

  return (
    <ScrollScreen header={<StackHeader title={t('newScript.title')} subtitle={device.name} />}>
      <Text color="textSecondary">{t('newScript.description')}</Text>
      <ListGroup>
        <ListRow
          icon="document-outline"
          iconColor="textSecondary"
          title={t('newScript.blankTitle')}
          subtitle={t('newScript.blankDescription')}
          onPress={() => setChoice({ example: null })}
        />
      </ListGroup>
      {examplesQuery.isLoading && <Spinner label={t('common:states.loading')} />}
      {!examplesQuery.isLoading && !examplesQuery.data && (
        <Banner
          tone="warning"
          icon="cloud-offline-outline"
          message={t('newScript.templatesUnavailable')}
          action={{ label: t('common:actions.retry'), onPress: () => void examplesQuery.refetch() }}
        />
      )}
      {examplesQuery.data && (
        <ListGroup title={t('newScript.templates')}>
          {examplesQuery.data.map((example) => (
            <ListRow
              key={example.id}
              icon={EXAMPLE_ICONS[example.id] ?? 'code-slash'}
              iconColor={CATEGORY_COLORS[example.category]}
              title={example.title[locale]}
              subtitle={example.summary[locale]}
              onPress={() => setChoice({ example })}
            />
          ))}
        </ListGroup>
      )}
      {choice && (
        <PromptSheet
          title={choice.example?.title[locale] ?? t('newScript.blankTitle')}
          message={choice.example?.summary[locale]}
          label={t('newScript.name')}
          initialValue={suggestFilename(choice.example, filenames)}
          inputProps={VERBATIM_INPUT_PROPS}
          submitLabel={t('newScript.create')}
          validate={(name) => validateFilename(toScriptFilename(name), filenames, t)}
          onSubmit={(name) => {
            createScript(name, choice.example);
            goBack();
          }}
          onClose={() => setChoice(undefined)}
        />
      )}
    </ScrollScreen>
  );
}
