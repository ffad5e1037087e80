// Comments and quoted strings can hold a sender's own words, such as "; dmarc=pass".
const FREE_TEXT = /"(?:[^"\\]|\\.)*"|\([^()]*\)/g;

/**
 * What the mail gateway found (RFC 8601): 'pass', 'fail' or 'unknown'.
 * `header` is the topmost Authentication-Results, believed only if it carries the gateway's id.
 */
export function gatewayVerdict(header, gatewayId) {
  if (!header || !gatewayId) return 'unknown';
  const [author, ...results] = header.toLowerCase().replace(FREE_TEXT, ' ').split(';');
  if (author.trim().split(/\s/)[0] !== gatewayId.toLowerCase()) return 'unknown';

  const found = new Set(
    results.map(
      (result) =>
        result
          .trim()
          .replace(/\s*=\s*/, '=')
          .split(/\s/)[0],
    ),
  );
  if (found.has('dmarc=fail')) return 'fail';
  // Only DMARC ties a result to the From line that the reader sees.
  if (found.has('dmarc=pass')) return 'pass';
  return found.has('spf=fail') && !found.has('dkim=pass') ? 'fail' : 'unknown';
}
