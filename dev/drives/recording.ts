import type { Instant } from '@mileage/core/day';
import { Fix, oldestFirst } from '@mileage/core/drives/fix';
import { XMLParser } from 'fast-xml-parser';
import { z } from 'zod';

const MAX_RECORDING_BYTES = 50_000_000;

/** Loggers write null or -1 for what they don't know. */
const reading = Fix.shape.speed.catch(undefined);
const Points = z
  .array(
    Fix.extend({
      t: z.number().transform(Math.round).pipe(Fix.shape.t),
      accuracy: reading,
      speed: reading,
    }),
  )
  .min(1, 'It has no points');

const GpxPoint = z
  .object({
    lat: z.number(),
    lon: z.number(),
    time: z.string('Every point needs a time'),
    speed: reading,
  })
  .transform(({ lat, lon, time, speed }) => ({ lat, lng: lon, t: Date.parse(time), speed }));
// The parser gives an empty string for an empty element.
const GpxSegment = z.preprocess(
  (segment) => segment || {},
  z.object({ trkpt: z.array(GpxPoint).default([]) }),
);
const Gpx = z.object({
  gpx: z.object({ trk: z.array(z.object({ trkseg: z.array(GpxSegment) }), 'It has no track') }),
});

const xml = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  parseAttributeValue: true,
  removeNSPrefix: true,
  processEntities: false,
  isArray: (name) => ['trk', 'trkseg', 'trkpt'].includes(name),
});

function pointsIn(text: string): unknown {
  if (!text.startsWith('<'))
    return z.object({ points: z.unknown() }).parse(JSON.parse(text)).points;
  const segments = Gpx.parse(xml.parse(text)).gpx.trk.flatMap(({ trkseg }) => trkseg);
  return segments.flatMap(({ trkpt }) => trkpt);
}

/** Reads GPX tracks, or JSON of the form `{"points": [{t, lat, lng, accuracy?, speed?}]}`. */
export async function readRecording(file: Pick<Blob, 'size' | 'text'>): Promise<Fix[]> {
  if (file.size > MAX_RECORDING_BYTES) throw new Error('A recording can be 50 MB at most.');
  const text = (await file.text()).trim();
  try {
    return oldestFirst(Points.parse(pointsIn(text)));
  } catch (cause) {
    const issue = cause instanceof z.ZodError ? cause.issues[0] : undefined;
    const detail = issue ? ` ${issue.message} (at ${issue.path.join('.') || 'the top'}).` : '';
    throw new Error(`This is not a GPX or JSON recording.${detail}`, { cause });
  }
}

export function shiftedToEnd(fixes: readonly Fix[], endAt: Instant): Fix[] {
  const shift = endAt - (fixes.at(-1)?.t ?? endAt);
  return fixes.map((fix) => ({ ...fix, t: fix.t + shift }));
}
