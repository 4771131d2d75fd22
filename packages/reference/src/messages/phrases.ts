import type { ValueType } from '@tinwire/language';
import type { MessageTable } from './messageTable';

/** The name of a type inside a sentence, with its article. */
export const typePhrases: MessageTable<ValueType | 'peripheral' | 'null' | 'pin' | 'bus'> = {
  number: { en: 'a number', de: 'eine Zahl', es: 'un número', fr: 'un nombre', pt: 'um número' },
  duration: {
    en: 'a duration',
    de: 'eine Dauer',
    es: 'una duración',
    fr: 'une durée',
    pt: 'uma duração',
  },
  bool: {
    en: 'true/false',
    de: 'true/false',
    es: 'true/false',
    fr: 'true/false',
    pt: 'true/false',
  },
  string: { en: 'text', de: 'ein Text', es: 'un texto', fr: 'un texte', pt: 'um texto' },
  list: { en: 'a list', de: 'eine Liste', es: 'una lista', fr: 'une liste', pt: 'uma lista' },
  map: { en: 'a map', de: 'eine Map', es: 'un mapa', fr: 'un dictionnaire', pt: 'um mapa' },
  position: {
    en: 'a position',
    de: 'eine Position',
    es: 'una posición',
    fr: 'une position',
    pt: 'uma posição',
  },
  time: {
    en: 'a time of day',
    de: 'eine Uhrzeit',
    es: 'una hora del día',
    fr: 'une heure',
    pt: 'um horário',
  },
  any: {
    en: 'any value',
    de: 'ein beliebiger Wert',
    es: 'cualquier valor',
    fr: 'une valeur',
    pt: 'qualquer valor',
  },
  peripheral: {
    en: 'a part',
    de: 'ein Bauteil',
    es: 'un componente',
    fr: 'un composant',
    pt: 'um componente',
  },
  null: { en: 'null', de: 'null', es: 'null', fr: 'null', pt: 'null' },
  pin: {
    en: 'a pin number',
    de: 'eine Pin-Nummer',
    es: 'un número de pin',
    fr: 'un numéro de broche',
    pt: 'um número de pino',
  },
  bus: { en: 'a bus', de: 'ein Bus', es: 'un bus', fr: 'un bus', pt: 'um barramento' },
};

export const phrases = {
  or: { en: ' or ', de: ' oder ', es: ' o ', fr: ' ou ', pt: ' ou ' },
  suggestion: {
    en: ' Did you mean {suggestion}?',
    de: ' Meintest du {suggestion}?',
    es: ' ¿Querías decir {suggestion}?',
    fr: ' Vouliez-vous dire {suggestion} ?',
    pt: ' Você quis dizer {suggestion}?',
  },
  unknownCode: {
    en: 'The board reported “{code}”. Update the app to see what that means.',
    de: 'Das Board meldet „{code}“. Aktualisiere die App, um zu sehen, was das bedeutet.',
    es: 'La placa informó de «{code}». Actualiza la app para ver qué significa.',
    fr: 'La carte signale « {code} ». Mettez l’app à jour pour savoir ce que cela signifie.',
    pt: 'A placa informou “{code}”. Atualize o app para ver o que isso significa.',
  },
} satisfies MessageTable<string>;
