import { palettes } from '../../theme/colors';

// The second wall after the server's sanitiser: nothing in the page may run or load.
const POLICY =
  "default-src 'none'; style-src 'unsafe-inline'; img-src data:; base-uri 'none'; form-action 'none'";

// A sender who chose any colour chose it for white paper.
const SETS_COLOURS = /<[^>]*(color|background|border)/i;

/** The whole document around a mail's sanitised HTML. */
export function mailPage(html, themeColors) {
  const onPaper = SETS_COLOURS.test(html);
  const colors = onPaper ? palettes.light : themeColors;
  const paper = onPaper ? `background: ${colors.surface}; padding: 14px; border-radius: 14px;` : '';
  return `<!doctype html>
<html><head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${POLICY}">
<meta http-equiv="x-dns-prefetch-control" content="off">
<meta name="viewport" content="width=device-width, initial-scale=1">
<style>
  html { overflow: hidden; }
  body { margin: 0; overflow-x: auto; overflow-wrap: break-word; ${paper}
         font: 15px/1.4 system-ui, sans-serif; color: ${colors.textSoft}; }
  a { color: ${colors.accentText}; }
  pre { white-space: pre-wrap; }
  img { max-width: 100%; }
  blockquote { margin: 8px 0; padding-left: 12px; border-left: 2px solid ${colors.outline}; }
</style>
</head><body>${html}</body></html>`;
}
