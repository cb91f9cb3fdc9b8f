import type { CardContent } from './content';
import {
  box,
  type BoxStyle,
  type FacePart,
  type Logo,
  MAY_BREAK,
  words,
  type WordsStyle,
} from './face';

export type FaceContent = CardContent & { logo: Logo | null };

type Ink = Pick<WordsStyle, 'color' | 'textAlign'>;

const LOGO_RADIUS = 8;
const RIM = 3;
const SMALLEST_NAME = 17;
/** What every theme has room for at its full size, on the narrowest phone. */
const ROOM = { wordLength: 11, nameLength: 26 };

function nameSize(name: string, fullSize: number) {
  const longestWord = Math.max(...name.split(/[ -]/).map(({ length }) => length));
  const scale = Math.min(
    1,
    ROOM.wordLength / longestWord,
    Math.sqrt(ROOM.nameLength / name.length),
  );
  return Math.max(SMALLEST_NAME, Math.round(fullSize * scale));
}

/** The name, with the title under it. */
export function heading({ name, title }: FaceContent, size: number, ink: Ink, titleColor: string) {
  const fontSize = nameSize(name, size);
  const style = {
    fontSize,
    lineHeight: Math.round(fontSize * 1.15),
    letterSpacing: -fontSize / 40,
  };
  return box(
    { gap: 4 },
    { kind: 'words', text: name, isHeading: true, style: { ...ink, ...style } },
    words(title, { ...ink, color: titleColor, fontSize: 15, lineHeight: 20 }),
  );
}

export const companyLine = ({ company }: FaceContent, ink: Ink) =>
  words(company, {
    ...ink,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1.5,
    textTransform: 'uppercase',
  });

export function contactLines({ contacts }: FaceContent, ink: Ink) {
  const lines = contacts.map(({ text }) =>
    words(text.replace(/[@/]/g, `${MAY_BREAK}$&`), { ...ink, fontSize: 13, lineHeight: 20 }),
  );
  return lines.length > 0 ? box({}, ...lines) : null;
}

interface MarkLook {
  size: number;
  maxWidth: number;
  /** Of the initials, and of the tile that they stand on. */
  color: string;
  tile: BoxStyle;
  /** A line around the logo, where its white ground would melt into the card's. */
  rim?: string;
}

/** The logo, or else the business's initials. */
export function mark({ logo, initials }: FaceContent, look: MarkLook): FacePart {
  const { size, maxWidth, color, tile, rim } = look;
  if (logo) {
    const width = Math.round(Math.min(maxWidth, size * logo.aspect));
    const height = Math.round(width / logo.aspect);
    const style = { width, height, borderRadius: LOGO_RADIUS };
    const picture: FacePart = { kind: 'logo', uri: logo.uri, style };
    const frame = { width: width + 2 * RIM, padding: RIM, borderRadius: LOGO_RADIUS + RIM };
    return rim ? box({ ...frame, backgroundColor: rim }, picture) : picture;
  }
  const fontSize = Math.round(size * 0.36);
  return box(
    { ...tile, width: size, height: size, alignItems: 'center', justifyContent: 'center' },
    words(initials, { color, fontSize, lineHeight: fontSize + 6 }),
  );
}
