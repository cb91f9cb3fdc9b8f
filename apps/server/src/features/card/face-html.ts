import { type FacePart, MAY_BREAK } from '@mileage/core/card/face';
import { kebabCase } from 'es-toolkit';
import { htmlEscape } from 'escape-goat';

const UNITLESS = new Set(['flex', 'flexGrow']);

const css = (style: object) =>
  Object.entries(style)
    .map(([name, value]) => {
      const unit = typeof value === 'number' && !UNITLESS.has(name) ? 'px' : '';
      return `${kebabCase(name)}:${value}${unit}`;
    })
    .join(';');

/** Gives CSS the defaults that React Native has. */
export const FACE_CSS = `
.face div{display:flex;flex-direction:column;flex-shrink:0;position:relative;min-width:0;border:0 solid}
.face svg{position:absolute}
.face img,.face p,.face h1{position:relative}`;

export function faceHtml(part: FacePart): string {
  switch (part.kind) {
    case 'box':
      return `${htmlEscape`<div style="${css(part.style)}">`}${part.parts.map(faceHtml).join('')}</div>`;
    case 'words': {
      const tag = part.isHeading ? 'h1' : 'p';
      const html = htmlEscape`<${tag} dir="auto" style="${css(part.style)}">${part.text}</${tag}>`;
      // The character would be copied along with an address, and the element is not.
      return html.replaceAll(MAY_BREAK, '<wbr>');
    }
    case 'logo':
      return htmlEscape`<img alt="" src="${part.uri}" style="${css(part.style)}">`;
    case 'ornament':
      return [
        htmlEscape`<svg aria-hidden="true" preserveAspectRatio="none" viewBox="${part.viewBox}" style="${css({ width: '100%', ...part.place })}">`,
        ...part.shapes.map(({ path, fill }) => htmlEscape`<path d="${path}" fill="${fill}"/>`),
        '</svg>',
      ].join('');
  }
}
