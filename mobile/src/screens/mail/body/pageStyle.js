import { palettes } from '../../../theme/colors';
import { standInStyle } from './standIns';

// A taller view can exhaust a phone's graphics memory. The rest scrolls inside it.
const TALLEST_PAGE = 30_000;
const TYPEFACE = 'Inter, system-ui, sans-serif';
const KEEPS_TYPEFACE = [
  'pre',
  'code',
  'tt',
  ...['mono', 'courier', 'dings'].map((face) => `[style*=${face} i]`),
];

// Without a background of its own, the page would spread the body's past its round corners.
const baseStyle = (colors) => `
  html { overflow: hidden; height: auto !important; -webkit-text-size-adjust: 100%;
         background: linear-gradient(transparent, transparent) !important; }
  body { margin: 0; max-height: ${TALLEST_PAGE}px; overflow: auto; overflow-wrap: break-word;
         font: 15px/1.4 ${TYPEFACE}; color: ${colors.textSoft};
         scrollbar-width: thin; scrollbar-color: ${colors.outline} transparent; }
  [data-body] { display: flow-root; }
  :where(a[href]) { color: ${colors.accentText}; overflow-wrap: anywhere; }
  pre { white-space: pre-wrap; font-size: 13px; }
  blockquote { margin: 8px 0; padding-left: 12px; border-left: 2px solid ${colors.outline}; }
  [data-wide] { max-width: calc(100vw - 20px); }
  @media (max-width: 700px) {
    [data-wide] { width: 100% !important; min-width: 0 !important; max-width: var(--width) !important;
                  box-sizing: border-box; table-layout: auto !important; }
  }
  ${standInStyle(colors)}`;

const PAPER = `
  body { background: ${palettes.light.surface}; border-radius: 14px; }
  [data-body] { padding: 10px !important; margin: 0 !important; width: auto !important; }`;

const LETTER = `
  body { letter-spacing: -0.01em; }
  body *:not(${KEEPS_TYPEFACE}) { font-family: inherit !important; }
  body *:not(img) { background: none !important; }
  [data-body] { padding: 0 !important; margin: 0 !important; }
  p { margin: 0 0 10px; }`;

// The sanitiser puts a lighter `--on-dark` beside each text colour. Logos are drawn for white.
const darkLetter = (colors) => `
  body { --ink: ${colors.textSoft}; --on-dark: var(--ink); }
  :where(a[href]) { --on-dark: ${colors.accentText}; }
  body *:not([data-stand-in]) { color: var(--on-dark) !important; border-color: ${colors.outline} !important; }
  img { background: ${palettes.light.surface}; }`;

/** A designed mail keeps its own look, on white paper. Any other is set like a letter in the app's own. */
export function pageStyle({ scheme, colors }, onPaper) {
  if (onPaper) return baseStyle(palettes.light) + PAPER;
  return baseStyle(colors) + LETTER + (scheme === 'dark' ? darkLetter(colors) : '');
}

export const HISTORY_FOLDED = '[data-quoted] { display: none !important; }';
