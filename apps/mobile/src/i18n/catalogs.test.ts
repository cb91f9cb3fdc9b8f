import { fileURLToPath } from 'node:url';
import { getCatalogs } from '@lingui/cli/api';
import { getConfig } from '@lingui/conf';
import { compileMessageOrThrow } from '@lingui/message-utils/compileMessage';
import { expect, test } from 'vitest';

const configPath = fileURLToPath(new URL('../../lingui.config.js', import.meta.url));
const config = getConfig({ configPath });
const catalogs = await getCatalogs(config);

function placeholdersIn(tokens) {
  return [tokens]
    .flat()
    .filter(Array.isArray)
    .flatMap(([name, , choices]) => [
      name,
      ...Object.values(choices ?? {}).flatMap(placeholdersIn),
    ]);
}

const placeholdersOf = (message) => new Set(placeholdersIn(compileMessageOrThrow(message)));

test.each(catalogs.map((catalog) => [catalog.name ?? 'shared', catalog]))(
  'every message of %s is translated, with the same placeholders',
  async (_, catalog) => {
    const [inSource, translated] = await Promise.all([catalog.collect(), catalog.readAll()]);
    for (const [id, { message }] of Object.entries(inSource)) {
      for (const locale of config.locales) {
        const translation = translated[locale]?.[id]?.translation ?? '';
        const label = `${locale}: "${message}" (see npm run messages)`;
        expect.soft(translation, label).not.toBe('');
        expect.soft(placeholdersOf(translation), label).toEqual(placeholdersOf(message));
      }
    }
  },
);

test('features agree on a message that they share, since the app merges their catalogs', async () => {
  for (const locale of config.locales) {
    const all = await Promise.all(catalogs.map((catalog) => catalog.read(locale)));
    const merged = Object.assign({}, ...all);
    for (const [id, { message, translation }] of all.flatMap(Object.entries)) {
      expect.soft(translation, `${locale}: "${message}"`).toBe(merged[id].translation);
    }
  }
});
