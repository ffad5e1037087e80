import { compile } from 'html-to-text';

const HEADINGS = ['h1', 'h2', 'h3', 'h4', 'h5', 'h6'];

const convert = compile({
  wordwrap: false,
  formatters: {
    cell(element, walk, builder) {
      walk(element.children, builder);
      builder.addInline(' ');
    },
  },
  selectors: [
    { selector: 'span[data-unseen]', format: 'skip' },
    { selector: 'img', format: 'skip' },
    { selector: 'a', options: { ignoreHref: true } },
    { selector: 'tr', format: 'block', options: { leadingLineBreaks: 1, trailingLineBreaks: 1 } },
    ...['td', 'th'].map((selector) => ({ selector, format: 'cell' })),
    // The library's capitals would turn "i" into "I".
    ...HEADINGS.map((selector) => ({ selector, options: { uppercase: false } })),
  ],
});

/** What a reader sees of sanitised HTML, as plain text. Quoted parts start with "> ". */
export const visibleText = (html) => convert(html).replaceAll('\u00a0', ' ').trim();
