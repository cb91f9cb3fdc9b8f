import type { CardTheme } from '../records/card';
import { box, type FacePart, ornament } from './face';
import { companyLine, contactLines, type FaceContent, heading, mark } from './face-parts';
import { NEUTRALS } from './palette';

const { white, ivory, ink, muted, silver } = NEUTRALS;
const minHeight = 232;

/** All colour, with rings around the far corner and the name large at the foot. */
function bold(card: FaceContent) {
  const { fill, onFill: color, ornament: ring } = card.palette;
  const disc = (radius: number, index: number) => ({
    path: `M200 0h-${radius}A${radius} ${radius} 0 0 0 200 ${radius}z`,
    fill: index % 2 === 0 ? ring : fill,
  });
  const tile = { backgroundColor: color, borderRadius: 8 };
  return box(
    { minHeight, padding: 24, gap: 24, justifyContent: 'space-between', backgroundColor: fill },
    ornament({
      place: { top: 0, right: 0, width: 200, height: 200 },
      viewBox: '0 0 200 200',
      shapes: [190, 152, 114, 76, 38].map(disc),
    }),
    mark(card, { size: 52, maxWidth: 160, color: fill, tile }),
    box(
      { gap: 14 },
      box({ gap: 6 }, companyLine(card, { color }), heading(card, 30, { color }, color)),
      contactLines(card, { color }),
    ),
  );
}

/** Centred on ivory inside a double frame, like an engraved card. */
function classic(card: FaceContent) {
  const color = card.palette.onLight;
  const textAlign = 'center';
  const centred = (part: FacePart) => box({ alignItems: 'center' }, part);
  const frame = { flexGrow: 1, borderColor: color } as const;
  const tile = { borderColor: color, borderWidth: 1, borderRadius: 26 };
  return box(
    { minHeight, padding: 10, backgroundColor: ivory },
    box(
      { ...frame, borderWidth: 2, borderRadius: 6, padding: 3 },
      box(
        {
          ...frame,
          borderWidth: 1,
          borderRadius: 2,
          padding: 18,
          gap: 10,
          justifyContent: 'center',
        },
        centred(mark(card, { size: 52, maxWidth: 160, color, tile })),
        companyLine(card, { color, textAlign }),
        heading(card, 25, { color: ink, textAlign }, muted),
        centred(box({ width: 36, height: 1, backgroundColor: color })),
        contactLines(card, { color: ink, textAlign }),
      ),
    ),
  );
}

/** A coloured column holds the mark, and the words stand on white beside it. */
function column(card: FaceContent) {
  const { fill, onFill, onLight, ornament: stripe } = card.palette;
  const tile = { borderColor: onFill, borderWidth: 2 };
  return box(
    { minHeight, flexDirection: 'row', backgroundColor: white },
    box(
      { width: 84, paddingTop: 24, alignItems: 'center', backgroundColor: fill },
      ornament({
        place: { bottom: 0, right: 0, left: 0, height: 140 },
        viewBox: '0 0 84 140',
        shapes: [84, 126, 168].map((y) => ({ path: `M0 ${y}l84-84v21l-84 84z`, fill: stripe })),
      }),
      mark(card, { size: 54, maxWidth: 66, color: onFill, tile }),
    ),
    box(
      { flex: 1, padding: 20, paddingTop: 24, gap: 24, justifyContent: 'space-between' },
      heading(card, 25, { color: ink }, muted),
      box({ gap: 8 }, companyLine(card, { color: onLight }), contactLines(card, { color: ink })),
    ),
  );
}

/** A wave of colour across the top, with the mark riding its edge. */
function wave(card: FaceContent) {
  const { fill, onLight, backdrop, ornament: swell } = card.palette;
  const tile = { backgroundColor: white, borderColor: backdrop, borderWidth: 3, borderRadius: 34 };
  return box(
    { minHeight, padding: 24, paddingTop: 40, gap: 14, backgroundColor: white },
    ornament({
      place: { top: 0, right: 0, left: 0, height: 116 },
      viewBox: '0 0 400 116',
      shapes: [
        { path: 'M0 0h400v104C290 140 170 60 0 92z', fill: backdrop },
        { path: 'M0 0h400v84C280 132 160 44 0 78z', fill },
        { path: 'M130 0h270v52C300 82 240 14 130 0z', fill: swell },
      ],
    }),
    mark(card, { size: 68, maxWidth: 180, color: onLight, tile, rim: backdrop }),
    box(
      { gap: 6 },
      companyLine(card, { color: muted }),
      heading(card, 27, { color: ink }, onLight),
    ),
    contactLines(card, { color: muted }),
  );
}

/** Near black, with the name first and the details set against the opposite corner. */
function night(card: FaceContent) {
  const color = card.palette.onDark;
  const tile = { backgroundColor: color, borderRadius: 24 };
  return box(
    { minHeight, padding: 24, gap: 36, justifyContent: 'space-between', backgroundColor: ink },
    box(
      { gap: 12 },
      box({ width: 44, height: 4, backgroundColor: color }),
      heading(card, 28, { color: white }, color),
    ),
    box(
      { flexDirection: 'row', alignItems: 'flex-end', gap: 12 },
      mark(card, { size: 48, maxWidth: 84, color: ink, tile }),
      box(
        { flex: 1, gap: 6 },
        companyLine(card, { color: white, textAlign: 'right' }),
        contactLines(card, { color: silver, textAlign: 'right' }),
      ),
    ),
  );
}

const THEMES: Record<CardTheme, (card: FaceContent) => FacePart> = {
  bold,
  classic,
  column,
  wave,
  night,
};

export const faceOf = (card: FaceContent) => THEMES[card.theme](card);
