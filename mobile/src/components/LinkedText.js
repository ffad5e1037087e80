import { tokenize } from 'linkifyjs';
import { useMemo } from 'react';
import { useOpenLink } from '../hooks/useOpenLink';
import { KEY_PRESS } from './Tap';
import { Span, Text } from './Text';

/** A stretch of someone's plain text inside a Text, with its web and mail addresses tappable. */
export function Links({ children }) {
  const openLink = useOpenLink();
  const tokens = useMemo(() => tokenize(children), [children]);
  return tokens.map((token, index) =>
    token.isLink ? (
      <Span
        key={index}
        role="link"
        tone="accentText"
        className="underline"
        onPress={() => openLink(token.toHref('https'))}
        {...KEY_PRESS}
      >
        {token.toString()}
      </Span>
    ) : (
      token.toString()
    ),
  );
}

export const LinkedText = ({ children, ...props }) => (
  <Text {...props}>
    <Links>{children}</Links>
  </Text>
);
