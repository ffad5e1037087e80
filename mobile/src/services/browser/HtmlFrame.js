import { useEffect, useLayoutEffect, useState } from 'react';
import { createPortal } from 'react-dom';

// One face serves every frame, so that its bytes are decoded once.
const faces = new WeakMap();

function faceOf(font) {
  const { family, weight, uri } = font;
  if (!faces.has(font)) faces.set(font, new FontFace(family, `url("${uri}")`, { weight }));
  return faces.get(font);
}

// After a click in the page its keys stay there, and no shortcut would work.
function passKeyOut(event) {
  const { key, ctrlKey, metaKey, altKey, repeat } = event;
  const init = { key, ctrlKey, metaKey, altKey, repeat, cancelable: true };
  if (!document.dispatchEvent(new KeyboardEvent('keydown', init))) event.preventDefault();
}

/** The sandbox lets no script run inside. The shared origin only lets us measure and style the page, and hear its clicks and keys. */
export function HtmlFrame({ page, fonts, styles, title, onTap }) {
  const [content, setContent] = useState(null);
  const [height, setHeight] = useState(0);

  useLayoutEffect(() => {
    const add = (face) => content?.fonts.add(face);
    // Chromium would not redraw the frame when a face made outside it has loaded.
    for (const face of fonts.map(faceOf)) {
      if (face.status === 'loaded') add(face);
      else face.load().then(add);
    }
    return () => fonts.forEach((font) => content?.fonts.delete(faceOf(font)));
  }, [content, fonts]);

  useLayoutEffect(() => {
    if (!content) return undefined;
    const fit = () => setHeight(content.documentElement.offsetHeight);
    fit();
    const size = new ResizeObserver(fit);
    size.observe(content.documentElement);
    return () => size.disconnect();
  }, [content]);

  useEffect(() => {
    function hear(event) {
      const tapped = event.target.closest('a[href]') ?? event.target.closest('img');
      if (!tapped || event.button > 1) return;
      event.preventDefault();
      onTap({ href: tapped.getAttribute('href'), ...tapped.dataset });
    }
    const listening = new AbortController();
    for (const type of ['click', 'auxclick'])
      content?.addEventListener(type, hear, { signal: listening.signal });
    content?.addEventListener('keydown', passKeyOut, { signal: listening.signal });
    return () => listening.abort();
  }, [content, onTap]);

  const sheets = Object.entries(styles).map(([name, css]) => <style key={name}>{css}</style>);
  return (
    <>
      <iframe
        key={page}
        title={title}
        sandbox="allow-same-origin"
        referrerPolicy="no-referrer"
        srcDoc={page}
        onLoad={(event) => setContent(event.target.contentDocument)}
        style={{ width: '100%', height, border: 0, colorScheme: 'light' }}
      />
      {content && createPortal(sheets, content.head)}
    </>
  );
}
