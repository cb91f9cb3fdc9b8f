import { FACE } from '@mileage/core/card/face';
import { NEUTRALS, type Palette } from '@mileage/core/card/palette';
import { FACE_CSS } from './face-html';

const { white, ink } = NEUTRALS;

/** The card keeps its colours in the dark. Only what lies around it changes. */
export const pageStyle = (palette: Palette, fontUrl: string) => `
@font-face{font-family:Archivo;font-weight:600;font-display:swap;src:url("${fontUrl}") format("woff2")}
:root{color-scheme:light dark;--page:${palette.backdrop};--tile:${white};--text:${ink};--icon:${palette.onLight};--fill:${palette.fill};--on-fill:${palette.onFill}}
@media(prefers-color-scheme:dark){:root{--page:#000;--tile:#1e2127;--text:${white};--icon:${palette.onDark};--fill:${palette.onDark};--on-fill:${ink}}}
*{box-sizing:border-box;margin:0;font-weight:600}
body{display:flex;min-height:100svh;padding:24px 20px;background:var(--page);color:var(--text);font:600 1rem/1.25 Archivo,system-ui,sans-serif;overflow-wrap:anywhere}
main{display:flex;flex-direction:column;gap:10px;width:100%;max-width:${FACE.maxWidth}px;margin:auto}
.face{margin-bottom:18px;overflow:hidden;border-radius:${FACE.radius}px;box-shadow:0 0 0 1px #8883,0 18px 40px -16px #0007}
${FACE_CSS}
nav{display:flex;flex-wrap:wrap;gap:8px}
a{display:flex;align-items:center;justify-content:center;gap:10px;min-height:54px;padding:12px 14px;border-radius:12px;background:var(--tile);color:inherit;text-align:center;text-decoration:none}
a:hover{filter:brightness(.96)}
a:active{opacity:.7}
a:focus-visible{outline:3px solid var(--text);outline-offset:2px}
a svg{flex:none;width:24px;height:24px;fill:none;stroke:var(--icon);stroke-width:1.8;stroke-linecap:round;stroke-linejoin:round}
nav a{flex:1;flex-direction:column;gap:6px;padding:14px 2px;font-size:.8125rem;white-space:nowrap}
.contact{background:var(--fill);color:var(--on-fill);--icon:currentColor}`;
