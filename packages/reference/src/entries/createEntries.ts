import {
  COMMANDS,
  CONTROL_COMMAND_NAMES,
  PERIPHERALS,
  type CommandName,
  type PeripheralDefinition,
  type PeripheralType,
} from '@tinwire/language';
import type { Locale } from '@tinwire/protocol';
import { getSharedText, TEXTS } from '../texts';
import { KEYWORD_DEFINITIONS, type KeywordDefinition, type KeywordId } from './keywordDefinitions';
import { createEventExample, createMethodExample, parseExampleConfig } from './memberExamples';
import { describeArguments, describeResult, formatCall } from './signatures';
import type { ReferenceEntry } from './types';
import { createWiring } from './wiring';

/** Joins the catalog with the texts of `lang`. A peripheral precedes its methods and events. */
export function createEntries(lang: Locale): ReferenceEntry[] {
  return [
    ...listKeys(KEYWORD_DEFINITIONS).map((id) => createKeywordEntry(id, lang)),
    ...listKeys(COMMANDS).map((name) => createCommandEntry(name, lang)),
    ...listKeys(PERIPHERALS).flatMap((type) => createPeripheralEntries(type, lang)),
  ];
}

function listKeys<Table extends object>(table: Table) {
  return Object.keys(table) as (keyof Table)[];
}

function createKeywordEntry(id: KeywordId, lang: Locale): ReferenceEntry {
  const texts = TEXTS[lang];
  const { notation, parameters = [], ...definition }: KeywordDefinition = KEYWORD_DEFINITIONS[id];
  return {
    id,
    kind: notation ? 'syntax' : 'keyword',
    command: notation ?? id,
    lang,
    args: describeArguments(texts, id, parameters),
    ...definition,
    ...texts.keywords[id],
  };
}

function createCommandEntry(name: CommandName, lang: Locale): ReferenceEntry {
  const texts = TEXTS[lang];
  const definition = COMMANDS[name];
  const { topic, parameters, example, related } = definition;
  const callee = CONTROL_COMMAND_NAMES.includes(name) ? `control name = ${name}` : name;
  return {
    id: name,
    kind: 'command',
    topic,
    command: name,
    lang,
    syntax: formatCall(callee, parameters),
    args: describeArguments(texts, name, parameters),
    returns: describeResult(texts, definition),
    example,
    related,
    ...texts.commands[name],
  };
}

function createPeripheralEntries(type: PeripheralType, lang: Locale): ReferenceEntry[] {
  const texts = TEXTS[lang];
  const definition: PeripheralDefinition = PERIPHERALS[type];
  const { topic, parameters, methods, events = [] } = definition;
  const { wiring: wiringNote, ...text } = texts.peripherals[type];
  const config = parseExampleConfig(type);

  function describeMember(name: string) {
    const id = `${type}.${name}`;
    const summary = getSharedText(texts.members, type, name);
    return { id, command: id, parentId: type, topic, lang, summary };
  }

  const peripheralEntry: ReferenceEntry = {
    id: type,
    kind: 'peripheral',
    topic,
    command: type,
    lang,
    syntax: formatCall(`name = ${type}`, parameters, 'named'),
    args: describeArguments(texts, type, parameters),
    example: definition.example,
    related: definition.related,
    wiring: createWiring(type, config.declarations, wiringNote),
    ...text,
  };
  const methodEntries = Object.entries(methods).map(([name, method]): ReferenceEntry => ({
    ...describeMember(name),
    kind: 'method',
    syntax: formatCall(`${config.partName}.${name}`, method.parameters),
    args: describeArguments(texts, name, method.parameters),
    returns: describeResult(texts, method),
    example: createMethodExample(config, type, name),
    related: method.returns ? [type, 'publish_value', 'null'] : [type],
  }));
  const eventEntries = events.map((name): ReferenceEntry => ({
    ...describeMember(name),
    kind: 'event',
    syntax: `on ${config.partName}.${name}\n  …\nend`,
    args: [],
    example: createEventExample(config, name),
    related: [type, 'on'],
  }));
  return [peripheralEntry, ...methodEntries, ...eventEntries];
}
