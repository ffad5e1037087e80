import { useEffect, useState } from 'react';

/** The sandbox lets no script run inside. The shared origin only lets us measure the page and hear its clicks. */
export function HtmlFrame({ page, title, onLink }) {
  const [content, setContent] = useState(null);
  const [height, setHeight] = useState(0);

  useEffect(() => {
    if (!content) return undefined;
    const followLink = (event) => {
      const link = event.target.closest('a[href]');
      if (!link) return;
      event.preventDefault();
      onLink(link.getAttribute('href'));
    };
    const size = new ResizeObserver(() => setHeight(content.documentElement.offsetHeight));
    size.observe(content.documentElement);
    content.addEventListener('click', followLink);
    return () => {
      size.disconnect();
      content.removeEventListener('click', followLink);
    };
  }, [content, onLink]);

  return (
    <iframe
      title={title}
      sandbox="allow-same-origin"
      referrerPolicy="no-referrer"
      srcDoc={page}
      onLoad={(event) => setContent(event.target.contentDocument)}
      style={{ width: '100%', height, border: 0, colorScheme: 'light' }}
    />
  );
}
