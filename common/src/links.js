// These only tell a site who came, or from which mail; the page is the same without them.
const TRACKING_PARAMETER = new RegExp(
  `^(${[
    '(utm|mtm|hsa|vero|oly)_\\w+',
    'pk_(campaign|source|medium|content|kwd|keyword|cid)',
    '(g|d|fb|ms|tw|tt|y|ys)cl(id|kid)',
    '[gw]braid|igshid|li_fat_id|srsltid|_ga|_gl',
    'mc_[ce]id|_hsenc|_hsmi|__hs(tc|sc|fp)|hsCtaTracking|mkt_tok|_kx|_ke',
    'ml_subscriber(_hash)?|ck_subscriber_id|elqTrack(Id)?|sc_(src|lid|uid|llid|eh)',
  ].join('|')})(=|$)`,
  'i',
);

/** A web address without its tracking parameters. The rest stays byte for byte, since it may be signed. */
export const withoutTracking = (url) =>
  url.replace(/^(https?:[^?#]*)\?([^#]*)/i, (_, page, query) => {
    const kept = query.split('&').filter((parameter) => !TRACKING_PARAMETER.test(parameter));
    return kept.length > 0 ? `${page}?${kept.join('&')}` : page;
  });
