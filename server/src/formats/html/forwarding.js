import escapeHtml from 'escape-html';

const inCss = (url) => url.replace(/["'()\\<>]/g, (sign) => `%${sign.charCodeAt(0).toString(16)}`);

/** Sanitised HTML with its pictures' addresses back in, for whoever it is forwarded to. Trackers stay out. */
export function withRemoteImages(html, urls = []) {
  const restore = (markup) =>
    markup
      .replace(/ data-image="(\d+)"/, (_, number) => ` src="${escapeHtml(urls[number] ?? '')}"`)
      .replace(/var\(--image-(\d+),none\)/g, (_, number) => `url(${inCss(urls[number] ?? '')})`);
  return html.replace(/<style>[^<]*|<[^<>]*>/g, restore);
}
