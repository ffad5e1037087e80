const PAGE = { removed: false, tiny: false, colour: 'black', background: 'white' };

const COLOUR_NAMES = new Map([
  ...['#fff', '#ffffff', 'rgb(255,255,255)'].map((code) => [code, 'white']),
  ...['#000', '#000000', 'rgb(0,0,0)'].map((code) => [code, 'black']),
]);

const named = (colour) => COLOUR_NAMES.get(colour?.toLowerCase()) ?? colour?.toLowerCase();

const declarationsOf = (style = '') =>
  Object.fromEntries(
    style
      .toLowerCase()
      .replace(/\s|!important/g, '')
      .split(';')
      .map((declaration) => declaration.split(':')),
  );

function isRemoved(style) {
  const flat = [style.height, style['max-height']].some((size) => parseFloat(size) === 0);
  return (
    style.display === 'none' ||
    style.visibility === 'hidden' ||
    parseFloat(style.opacity) < 0.1 ||
    (flat && style.overflow === 'hidden')
  );
}

// Layouts set font-size:0 on a wrapper and a real size inside it, so size is inherited, not final.
function isTiny(size, inherited) {
  if (!size || /\d(em|%)$/.test(size)) return inherited || parseFloat(size) === 0;
  return parseFloat(size) < (size.endsWith('rem') ? 0.2 : 3);
}

/** Follows a parser through the tags, and says whether text at that point would be seen. */
export function trackVisibility() {
  const open = [];
  const current = () => open.at(-1) ?? PAGE;

  return {
    enter(attributes) {
      const parent = current();
      const style = declarationsOf(attributes.style);
      open.push({
        removed: parent.removed || 'hidden' in attributes || isRemoved(style),
        tiny: isTiny(style['font-size'], parent.tiny),
        colour: named(style.color ?? attributes.color) ?? parent.colour,
        background:
          named(style['background-color'] ?? style.background ?? attributes.bgcolor) ??
          parent.background,
      });
    },

    leave: () => open.pop(),

    isHidden() {
      const { removed, tiny, colour, background } = current();
      return removed || tiny || colour === background || colour === 'transparent';
    },
  };
}
