// Prints what the server's reader finds on each photo or PDF, as one line of JSON.
//   npm run -s read-receipt -- [--country US|CA] FILE...
import { readFile } from 'node:fs/promises';
import { dayAt } from '@mileage/core/day';
import { cleanReceiptFile } from '@mileage/server/features/receipts/files';
import { createDevReader } from '../server/receipt-reader';
import { countryAndFiles } from './arguments';

const { country, files } = countryAndFiles('read-receipt');
const reader = createDevReader();

async function read(path: string) {
  try {
    const file = await cleanReceiptFile(await readFile(path), reader);
    return (await reader.read({ file, country, today: dayAt(Date.now(), 'UTC') })).reading;
  } catch (error) {
    process.exitCode = 1;
    return { error: String(error) };
  }
}

for (const file of files) console.log(JSON.stringify({ file, ...(await read(file)) }));
await reader.close();
