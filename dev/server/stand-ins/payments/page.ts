import { htmlEscape } from 'escape-goat';

export const pagePath = (account: string, page: 'onboarding' | 'invoice', id: string) =>
  `/dev/processor/${account}/${page}/${id}`;

const STYLE = `
  :root { color-scheme: light dark; font: 17px/1.4 system-ui, sans-serif }
  body { margin: 0 auto; max-width: 440px; padding: 32px 20px; overflow-wrap: anywhere }
  h1 { margin: 16px 0 4px; font-size: 32px; line-height: 1.15 }
  table { width: 100%; margin: 24px 0; border-collapse: collapse; border-top: 2px solid }
  td { padding: 10px 0; border-bottom: 1px solid #8885 }
  td + td { padding-left: 16px; text-align: right; white-space: nowrap; font-variant-numeric: tabular-nums }
  button { width: 100%; min-height: 52px; margin-bottom: 8px; border: 2px solid; border-radius: 4px;
    background: none; color: inherit; font: inherit; font-weight: 600; cursor: pointer }
  form:first-of-type button { border: 0; background: #1238e0; color: #fff }
  [role=status] { padding: 12px; border-radius: 4px; background: #8882; font-weight: 600 }`;

/** `body` is HTML. */
export const page = (title: string, body: string[], backUrl: string) =>
  [
    '<!doctype html><html lang="en"><meta charset="utf-8">',
    '<meta name="viewport" content="width=device-width, initial-scale=1">',
    `<style>${STYLE}</style>`,
    htmlEscape`<title>${title}</title><main>`,
    htmlEscape`<small>A stand-in for Stripe’s page. No money moves.</small><h1>${title}</h1>`,
    ...body,
    htmlEscape`<p><a href="${backUrl}">Back to the app</a></p></main></html>`,
  ].join('\n');

/** Each button posts its key as `?choice=`. */
export const buttons = (labels: Record<string, string>) =>
  Object.entries(labels).map(
    ([choice, label]) =>
      htmlEscape`<form method="post" enctype="text/plain" action="?choice=${choice}"><button>${label}</button></form>`,
  );
