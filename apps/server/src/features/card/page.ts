import { CARD_FILES, type Wallet } from '@mileage/core/card/api';
import type { Contact } from '@mileage/core/card/content';
import { faceOf } from '@mileage/core/card/themes';
import type { Language } from '@mileage/core/language';
import { compact } from 'es-toolkit';
import { htmlEscape } from 'escape-goat';
import { faceHtml } from './face-html';
import { GLYPHS } from './glyphs';
import { aspectOf } from './logo-picture';
import { pageStyle } from './page-style';
import type { PassCard } from './pass-issuer';
import { WORDING } from './wording';

type Action = keyof (typeof WORDING)[Language]['actions'];

const opening = (language: Language, title: string) => htmlEscape`<!doctype html>
<html lang="${language}"><head><meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title}</title>`;

function linkPreview({ content, url, language }: PassCard) {
  const about = compact([content.title, content.company]).join(' · ');
  return htmlEscape`<meta property="og:type" content="website">
<meta property="og:title" content="${content.name}">
<meta property="og:description" content="${about || WORDING[language].businessCard}">
<meta property="og:url" content="${url}">
<meta property="og:image" content="${url + CARD_FILES.icon}">
<meta name="twitter:card" content="summary">
<link rel="icon" href="${url + CARD_FILES.icon}">`;
}

const button = (glyph: keyof typeof GLYPHS, label: string, href: string) =>
  htmlEscape`<a class="${glyph}" href="${href}"><svg aria-hidden="true" viewBox="0 0 24 24"><path d="${GLYPHS[glyph]}"/></svg>${label}</a>`;

function actionsOf({ kind, value, href }: Contact): [Action, href: string][] {
  if (kind !== 'phone') return [[kind, href]];
  const [withoutExtension] = value.split(';');
  return [
    ['call', href],
    ['text', `sms:${withoutExtension}`],
  ];
}

export async function cardPage(card: PassCard, site: { wallets: Wallet[]; fontUrl: string }) {
  const { content, url, language } = card;
  const words = WORDING[language];
  const logo = card.logo && { uri: url + CARD_FILES.logo, aspect: await aspectOf(card.logo) };
  const actions = content.contacts
    .flatMap(actionsOf)
    .map(([action, href]) => button(action, words.actions[action], href))
    .join('');
  return [
    opening(language, compact([content.name, content.company]).join(' · ')),
    linkPreview(card),
    // Otherwise Safari turns the number on the card into a link of its own colour.
    '<meta name="format-detection" content="telephone=no">',
    `<style>${pageStyle(content.palette, site.fontUrl)}</style></head><body><main>`,
    `<div class="face">${faceHtml(faceOf({ ...content, logo }))}</div>`,
    actions && `<nav>${actions}</nav>`,
    button('contact', words.saveContact, url + CARD_FILES.contact),
    ...site.wallets.map((name) => button('wallet', words.wallets[name], url + CARD_FILES[name])),
    '</main></body></html>',
  ].join('\n');
}

export function plainPage(language: Language, message: 'missing' | 'trouble') {
  const text = WORDING[language][message];
  return [
    opening(language, text),
    '<meta name="color-scheme" content="light dark"></head><body>',
    htmlEscape`<main style="margin:30vh 24px;font:1.125rem/1.5 system-ui,sans-serif;text-align:center">${text}</main>`,
    '</body></html>',
  ].join('\n');
}
