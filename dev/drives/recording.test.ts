import { expect, test } from 'vitest';
import { readRecording, shiftedToEnd } from './recording';

const read = (text) => readRecording(new Blob([text]));

test('reads every segment of a GPX file, oldest point first', async () => {
  const fixes = await read(`<?xml version="1.0"?><gpx version="1.0"><trk><name>Errand</name>
    <trkseg><trkpt lat="45.5" lon="-73.6"><time>2026-05-01T08:00:10-04:00</time><speed>12.5</speed></trkpt></trkseg>
    <trkseg/>
    <trkseg><trkpt lat="45.4" lon="-73.5"><time>2026-05-01T12:00:00Z</time></trkpt></trkseg>
  </trk></gpx>`);
  expect(shiftedToEnd(fixes, 60_000)).toEqual([
    { t: 50_000, lat: 45.4, lng: -73.5 },
    { t: 60_000, lat: 45.5, lng: -73.6, speed: 12.5 },
  ]);
});

test('reads JSON, leaving out unknown readings', async () => {
  const points = [{ t: 1000.4, lat: 1, lng: 2, speed: -1, accuracy: null }];
  expect(await read(JSON.stringify({ points }))).toEqual([{ t: 1000, lat: 1, lng: 2 }]);
});

test.each([
  ['date,amount', 'not a GPX or JSON recording'],
  ['{"points":[]}', 'no points'],
  ['{"points":[{"t":1,"lat":91,"lng":0}]}', '0.lat'],
  ['<gpx><trk><trkseg><trkpt lat="1" lon="2"/></trkseg></trk></gpx>', 'needs a time'],
])('refuses %s', (text, message) => expect(read(text)).rejects.toThrow(message));
