import { parseArgs } from 'node:util';
import { Country } from '@mileage/core/country';

/** Reads `[--country US|CA] FILE...`, or ends the process with the usage of `script`. */
export function countryAndFiles(script: string) {
  const { values, positionals: files } = parseArgs({
    options: { country: { type: 'string', default: 'US' } },
    allowPositionals: true,
    strict: false,
  });
  const country = Country.safeParse(values.country).data;
  if (country && files.length > 0 && Object.keys(values).length === 1) return { country, files };
  console.error(`Usage: npm run -s ${script} -- [--country US|CA] FILE...`);
  process.exit(2);
}
