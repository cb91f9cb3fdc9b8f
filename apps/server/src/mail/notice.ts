import type { Language } from '@mileage/core/language';
import { htmlEscape } from 'escape-goat';

export const PRODUCT_NAME = 'Mileage Bookkeeping';

/** A short message with one button: the body of a mail, or a whole page. */
export interface Notice {
  language: Language;
  title: string;
  lead: string;
  action: { label: string; url: string };
  code?: { label: string; value: string };
  footnote: string;
}

// Mail clients drop style sheets, so each element carries its own style.
const STYLE = {
  sheet:
    'margin:0 auto;max-width:440px;padding:40px 24px;background:#fff;color:#0c0d10;font:17px/1.5 system-ui,sans-serif',
  title: 'margin:24px 0 8px;font-size:26px;line-height:1.2',
  button:
    'display:block;margin:24px 0;padding:14px;border-radius:4px;background:#1238e0;color:#fff;font-weight:600;text-align:center;text-decoration:none',
  code: 'font-size:32px;letter-spacing:6px',
  footnote: 'color:#5a5f6b;font-size:15px',
};

export const noticeAsHtml = ({ language, title, lead, action, code, footnote }: Notice): string =>
  [
    htmlEscape`<!doctype html><html lang="${language}"><head><meta charset="utf-8">`,
    '<meta name="viewport" content="width=device-width, initial-scale=1">',
    htmlEscape`<title>${title}</title></head><body><div style="${STYLE.sheet}">`,
    htmlEscape`<b>${PRODUCT_NAME}</b><h1 style="${STYLE.title}">${title}</h1><p>${lead}</p>`,
    htmlEscape`<a href="${action.url}" style="${STYLE.button}">${action.label}</a>`,
    code && htmlEscape`<p>${code.label}<br><b style="${STYLE.code}">${code.value}</b></p>`,
    htmlEscape`<p style="${STYLE.footnote}">${footnote}</p></div></body></html>`,
  ].join('\n');

export const noticeAsText = ({ lead, action, code, footnote }: Notice): string =>
  [lead, action.url, code && `${code.label} ${code.value}`, footnote].filter(Boolean).join('\n\n');
