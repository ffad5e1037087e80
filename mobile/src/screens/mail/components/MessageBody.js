import { fold } from '@turna/common/turkish';
import { useState } from 'react';
import { HtmlBody } from '../body/HtmlBody';
import { PlainBody } from '../body/PlainBody';

// Outlook lays out a forwarded mail just like quoted history; only the subject tells them apart.
const FORWARDED = /^(fwd?|ilt|ilet|wg) ?:/;

function Body({ content }) {
  const [shown, setShown] = useState(FORWARDED.test(fold(content.subject)));
  const Kind = content.bodyHtml ? HtmlBody : PlainBody;
  return <Kind content={content} history={{ shown, toggle: () => setShown(!shown) }} />;
}

// Keyed, so that "Görselleri göster" on one mail never carries over to the next.
export const MessageBody = ({ content }) => <Body key={content.id} content={content} />;
