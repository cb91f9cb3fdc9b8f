// Prints the drives that the detector finds in each GPX or JSON recording, as one line of JSON.
import { openAsBlob } from 'node:fs';
import { findDrives } from '@mileage/core/drives/detector';
import { readRecording } from '../drives/recording';

const files = process.argv.slice(2);
if (files.length === 0) {
  console.error('Usage: npm run -s replay -- FILE...');
  process.exitCode = 2;
}

for (const file of files) {
  try {
    const drives = findDrives(await readRecording(await openAsBlob(file))).map(
      ({ startAt, endAt, meters }) => ({ start: startAt, end: endAt, meters: Math.round(meters) }),
    );
    console.log(JSON.stringify({ file, drives }));
  } catch (error) {
    console.log(JSON.stringify({ file, drives: [], error: (error as Error).message }));
    process.exitCode = 1;
  }
}
