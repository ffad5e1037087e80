import { useMemo, useState } from 'react';
import { ImageViewer } from '../../../components/ImageViewer';
import { useOpenLink } from '../../../hooks/useOpenLink';
import { useServices } from '../../../services/context';
import { bodyText } from '../../../strings/mailBody';
import { useTheme } from '../../../theme/ThemeProvider';
import { BlockedBar } from './BlockedBar';
import { HistoryToggle } from './HistoryToggle';
import { LinkQuestion } from './LinkQuestion';
import { hasMark, mailPage } from './mailPage';
import { HISTORY_FOLDED } from './pageStyle';
import { pathOfInline, useInlineImages, useRemoteImages } from './useBodyImages';
import { useFrameFonts } from './useFrameFonts';

export function HtmlBody({ content, history }) {
  const { bodyHtml, inlineImages, trackers } = content;
  const { HtmlFrame } = useServices();
  const theme = useTheme();
  const openLink = useOpenLink();
  const [doubtedLink, setDoubtedLink] = useState(null);
  const [viewed, setViewed] = useState(null);

  const page = useMemo(() => mailPage(bodyHtml, theme), [bodyHtml, theme]);
  const hasHistory = useMemo(() => hasMark(bodyHtml, 'quoted'), [bodyHtml]);
  const remoteImages = useRemoteImages(content);
  const fonts = useFrameFonts();
  const styles = {
    history: history.shown ? '' : HISTORY_FOLDED,
    ...useInlineImages(content),
    ...remoteImages.styles,
  };

  function onTap({ href, misleads, cid }) {
    if (misleads) setDoubtedLink({ href, misleads });
    else if (href) openLink(href);
    else setViewed(inlineImages.find(({ contentId }) => contentId === cid));
  }

  return (
    <>
      <BlockedBar images={remoteImages} trackers={trackers} />
      <HtmlFrame page={page} fonts={fonts} styles={styles} title={bodyText.title} onTap={onTap} />
      {hasHistory && <HistoryToggle history={history} />}
      {doubtedLink && (
        <LinkQuestion
          misleads={doubtedLink.misleads}
          onConfirm={() => openLink(doubtedLink.href)}
          onClose={() => setDoubtedLink(null)}
        />
      )}
      {viewed && (
        <ImageViewer path={pathOfInline(viewed)} file={viewed} onClose={() => setViewed(null)} />
      )}
    </>
  );
}
