import { tokenize } from 'linkifyjs';
import { useMemo } from 'react';
import { useOpenLink } from '../hooks/useOpenLink';
import { Span, Text } from './Text';

/** Someone's plain text, with its web and mail addresses tappable. */
export function LinkedText({ children, ...props }) {
  const openLink = useOpenLink();
  const tokens = useMemo(() => tokenize(children), [children]);
  return (
    <Text {...props}>
      {tokens.map((token, index) =>
        token.isLink ? (
          <Span
            key={index}
            role="link"
            tone="accentText"
            className="underline"
            onPress={() => openLink(token.toHref('https'))}
          >
            {token.toString()}
          </Span>
        ) : (
          token.toString()
        ),
      )}
    </Text>
  );
}
