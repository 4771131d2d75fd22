import type { CommandDefinition } from '../types';

const REQUEST_URL = { name: 'url', type: 'string' } as const;
const HEADERS = { name: 'headers', type: 'map', default: null } as const;

export const WEB_COMMANDS = {
  fetch_json: {
    topic: 'web',
    parameters: [REQUEST_URL, HEADERS],
    returns: 'any',
    related: ['fetch_text', 'post_json', 'null'],
    example: `let url = "https://example.com/weather"

every 10min
  let data = fetch_json(url)
  publish_value("temp", data.main.temp)
end`,
  },
  fetch_text: {
    topic: 'web',
    parameters: [REQUEST_URL, HEADERS],
    returns: 'string',
    related: ['fetch_json', 'split_string', 'parse_number'],
    example: `let url = "https://example.com/news.txt"

every 1h
  print(fetch_text(url))
end`,
  },
  post_json: {
    topic: 'web',
    parameters: [REQUEST_URL, { name: 'body', type: 'any' }, HEADERS],
    returns: 'any',
    related: ['fetch_json', 'publish_value'],
    example: `let url = "https://example.com/hook"

every 1h
  post_json(url, {temp: 21.5})
end`,
  },
} as const satisfies Record<string, CommandDefinition>;
