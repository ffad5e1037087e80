import { pixelsOf } from './cascade.js';
import { siteOf } from './links.js';

const LARGEST_PIXEL = 3;

// Matched against host, path and query. Senders often put these services under a host of their own.
const SERVICES = Object.entries({
  'Amazon SES': /\.awstrack\.me\//,
  Brevo: /\.sendib[mt]\d\.com\/.*\/op\/|\/(tr|mk)\/op\//,
  'Campaign Monitor': /\.(cmail\d+|createsend\d*)\.com\/t\//,
  'Constant Contact': /\.rs6\.net\/on\.jsp/,
  'Google Analytics': /^[^/]*(google-analytics\.com|doubleclick\.net)\//,
  HubSpot: /^(t\.[^/]*(hubspotemail|sidekickopen)|track\.hubspot\.)|\/e[23]t\/c?to\//,
  Klaviyo: /^c?trk\.klclick\d*\.com\//,
  LinkedIn: /^[^/]*linkedin\.com\/emimp\//,
  Litmus: /^[^/]*\.emltrk\.com\//,
  Mailchimp: /\.list-manage\.com\/track\/|^mandrillapp\.com\/track\//,
  Mailjet: /\.mjt\.lu\/oo\//,
  Mailtrack: /^mailtrack\.io\/trace\//,
  Meta: /^[^/]*facebook\.com\/(tr[/?]|email_open_log_pic)/,
  Mixmax: /\.mixmax\.com\/api\/track\//,
  Salesforce: /\.exct\.net\/open\.aspx|\/servlet\/servlet\.imageserver\?oid=\w+&esid=/,
  SendGrid: /\/wf\/open\?/,
  Streak: /^mailfoogae\.appspot\.com\//,
  Superhuman: /^r\.superhuman\.com\//,
  Yesware: /^t\.yesware\.com\//,
});
const REPORTS_OPENING = /\/(track(ing)?\/open|(open|pixel|beacon)(\.(php|aspx?|gif))?$)/i;

const isSmall = (size) => size <= LARGEST_PIXEL;

const sizesOf = (element) =>
  ['width', 'height'].map((side) => {
    const most = pixelsOf(element, `max-${side}`);
    return isSmall(most) && !element.attribs.alt ? most : pixelsOf(element, side);
  });

/** True for a box that is there only to load its background. */
export const isPixelBox = (box) =>
  box.children.length === 0 && (box.removed || sizesOf(box).every(isSmall));

/** True for an image that no reader is meant to see. */
export function isPixel(image) {
  const sizes = sizesOf(image).filter((size) => size >= 0);
  if (sizes.length > 0) return sizes.includes(0) || sizes.every(isSmall);
  // One that is hidden but described is a picture for another screen width.
  return image.removed && !image.attribs.alt;
}

/** Whose tracker the image at this address is, or undefined for an ordinary picture. */
export function trackerAt({ hostname, pathname, search }, unseen) {
  const address = (hostname + pathname + search).toLowerCase();
  const service = SERVICES.find(([, pattern]) => pattern.test(address));
  if (service) return service[0];
  return unseen || REPORTS_OPENING.test(pathname) ? siteOf(hostname) : undefined;
}
