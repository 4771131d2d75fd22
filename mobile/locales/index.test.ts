import { resources } from '.';

/** Maps the path of each text to the sorted names of its placeholders. */
function listPlaceholders(node, path = '') {
  if (typeof node === 'string') {
    const names = [...node.matchAll(/{{(\w+)/g)].map((match) => match[1]);
    // A singular may spell its count out.
    return { [path]: [...new Set(names)].filter((name) => name !== 'count').sort() };
  }
  const children = Object.entries(node)
    // The plural form for millions, which English lacks.
    .filter(([key]) => !key.endsWith('_many'))
    .map(([key, child]) => listPlaceholders(child, `${path}/${key}`));
  return Object.assign({}, ...children);
}

test.each(['de', 'es', 'fr', 'pt'])('%s has the keys and placeholders of English', (locale) => {
  expect(listPlaceholders(resources[locale])).toEqual(listPlaceholders(resources.en));
});
