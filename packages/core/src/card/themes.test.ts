import { colord } from 'colord';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { CardTheme } from '../records/card';
import { cardContent } from './content';
import { firstDesign } from './form';
import { paletteOf, SWATCHES } from './palette';
import { faceOf } from './themes';

const CARD = { ...firstDesign({ name: 'Service desk' }), title: 'Repairs', phone: '+15125550142' };
const anyColor = fc.nat(0xffffff).map((rgb) => `#${rgb.toString(16).padStart(6, '0')}`);
const examples = ['#FFFFFF', '#000000', '#797979', '#FFFF00', '#FF0000'].map((color) => [color]);

/** The contrast of every text with the box that it stands on. */
function contrastsIn(part, ground?) {
  if (part.kind === 'words') return [colord(part.style.color).contrast(ground)];
  return (part.parts ?? []).flatMap((child) =>
    contrastsIn(child, part.style.backgroundColor ?? ground),
  );
}

test.each(CardTheme.options)('all text on the %s theme is readable in any colour', (theme) => {
  const isReadable = fc.property(anyColor, (color) => {
    const content = cardContent({ ...CARD, theme, color }, { name: 'Maple Repair' });
    const { onFill, ornament } = content.palette;
    const contrasts = contrastsIn(faceOf({ ...content, logo: null }));
    expect(contrasts).toHaveLength(5);
    expect(Math.min(...contrasts, colord(onFill).contrast(ornament))).toBeGreaterThanOrEqual(4.5);
  });
  fc.assert(isReadable, { examples });
});

test('the offered colours are used just as they are', () => {
  for (const color of Object.values(SWATCHES))
    expect(paletteOf(color).fill).toBe(color.toLowerCase());
});
