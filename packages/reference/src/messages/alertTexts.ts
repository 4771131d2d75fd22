import type { AlertKind } from '@tinwire/protocol';
import type { MessageTable } from './messageTable';

/** The title of an alert that has no message from the script. */
export const alertTitles: MessageTable<AlertKind> = {
  limit: {
    en: 'Limit crossed',
    de: 'Grenzwert erreicht',
    es: 'Límite superado',
    fr: 'Seuil franchi',
    pt: 'Limite ultrapassado',
  },
  condition: {
    en: 'Condition met',
    de: 'Bedingung erfüllt',
    es: 'Condición cumplida',
    fr: 'Condition remplie',
    pt: 'Condição atendida',
  },
  sensor_fault: {
    en: 'Sensor {key} is not answering',
    de: 'Sensor {key} antwortet nicht',
    es: 'El sensor {key} no responde',
    fr: 'Le capteur {key} ne répond pas',
    pt: 'O sensor {key} não responde',
  },
  script_failing: {
    en: 'Script is failing',
    de: 'Skript schlägt fehl',
    es: 'El script está fallando',
    fr: 'Le script échoue',
    pt: 'O script está falhando',
  },
  output_timeout: {
    en: 'Safety cut-off',
    de: 'Sicherheitsabschaltung',
    es: 'Corte de seguridad',
    fr: 'Coupure de sécurité',
    pt: 'Desligamento de segurança',
  },
  script_rolled_back: {
    en: '{key} failed, previous script restored',
    de: '{key} fehlgeschlagen, voriges Skript läuft wieder',
    es: '{key} falló, se restauró el script anterior',
    fr: '{key} a échoué, script précédent rétabli',
    pt: '{key} falhou, script anterior restaurado',
  },
  script_stopped: {
    en: '{key} failed, board stopped safely',
    de: '{key} fehlgeschlagen, Board sicher angehalten',
    es: '{key} falló, la placa se detuvo de forma segura',
    fr: '{key} a échoué, carte arrêtée en sécurité',
    pt: '{key} falhou, placa parada com segurança',
  },
  offline: {
    en: 'Board went offline',
    de: 'Board ist offline',
    es: 'La placa se desconectó',
    fr: 'Carte hors ligne',
    pt: 'A placa ficou offline',
  },
  online: {
    en: 'Board is back online',
    de: 'Board ist wieder online',
    es: 'La placa volvió a conectarse',
    fr: 'Carte de nouveau en ligne',
    pt: 'A placa está online de novo',
  },
};

export const alertDetails: MessageTable<
  'above' | 'below' | 'atLimit' | 'condition' | 'output_timeout' | 'offline' | 'online' | 'line'
> = {
  above: {
    en: '{label} {value}, above {limit}',
    de: '{label} {value}, über {limit}',
    es: '{label} {value}, por encima de {limit}',
    fr: '{label} {value}, au-dessus de {limit}',
    pt: '{label} {value}, acima de {limit}',
  },
  below: {
    en: '{label} {value}, below {limit}',
    de: '{label} {value}, unter {limit}',
    es: '{label} {value}, por debajo de {limit}',
    fr: '{label} {value}, en dessous de {limit}',
    pt: '{label} {value}, abaixo de {limit}',
  },
  atLimit: {
    en: '{label} reached {value}',
    de: '{label} hat {value} erreicht',
    es: '{label} llegó a {value}',
    fr: '{label} a atteint {value}',
    pt: '{label} chegou a {value}',
  },
  condition: {
    en: '{key} became true',
    de: '{key} wurde wahr',
    es: '{key} pasó a ser verdadero',
    fr: '{key} est devenu vrai',
    pt: '{key} passou a ser verdadeiro',
  },
  output_timeout: {
    en: '{label} was turned off after {duration}',
    de: '{label} wurde nach {duration} ausgeschaltet',
    es: '{label} se apagó tras {duration}',
    fr: '{label} : arrêt après {duration}',
    pt: '{label} foi desligado após {duration}',
  },
  offline: {
    en: 'No signal for {minutes} minutes',
    de: 'Seit {minutes} Minuten kein Signal',
    es: 'Sin señal desde hace {minutes} minutos',
    fr: 'Aucun signal depuis {minutes} minutes',
    pt: 'Sem sinal há {minutes} minutos',
  },
  online: {
    en: 'It is reporting again',
    de: 'Es meldet sich wieder',
    es: 'Vuelve a enviar datos',
    fr: 'Elle envoie de nouveau ses données',
    pt: 'Ela voltou a enviar dados',
  },
  line: {
    en: 'Line {line}: {cause}',
    de: 'Zeile {line}: {cause}',
    es: 'Línea {line}: {cause}',
    fr: 'Ligne {line} : {cause}',
    pt: 'Linha {line}: {cause}',
  },
};
