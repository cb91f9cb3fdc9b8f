const { formatter } = require('@lingui/format-po');

const catalogOf = (folder, include = folder) => ({
  path: `<rootDir>/${folder}/locales/{locale}`,
  include: [`<rootDir>/${include}/`],
});

module.exports = {
  locales: ['en', 'fr', 'es'],
  sourceLocale: 'en',
  format: formatter({ origins: false, printPlaceholdersInComments: false }),
  // Each feature keeps its own translations; one more catalog holds everything that they share.
  catalogs: [
    catalogOf('src/features/{name}'),
    { ...catalogOf('src/i18n', 'src'), exclude: ['**/src/features/**'] },
  ],
};
