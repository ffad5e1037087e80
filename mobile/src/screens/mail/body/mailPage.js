import { pageStyle } from './pageStyle';
import { withStandIns } from './standIns';

// The second wall after the server's sanitiser: nothing in the page may run, or load from anywhere.
const POLICY =
  "default-src 'none'; style-src 'unsafe-inline'; img-src data:; font-src data:; base-uri 'none'; form-action 'none'";

// No content policy stops these from opening a connection or leaving the page.
const BEYOND_POLICY = /<(?=link|meta|i?frame)/gi;

/** Whether the server's sanitiser left `data-<mark>` on some tag. */
export const hasMark = (html, mark) => new RegExp(`<[^<>]* data-${mark}[ >]`).test(html);

/** The whole document around a mail's sanitised HTML. */
export const mailPage = (html, theme) => `<!doctype html>
<html><head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${POLICY}">
<meta http-equiv="x-dns-prefetch-control" content="off">
<meta name="viewport" content="width=device-width, initial-scale=1">
<style>${pageStyle(theme, hasMark(html, 'paper'))}</style>
</head><body>${withStandIns(html).replace(BEYOND_POLICY, '&lt;')}</body></html>`;
