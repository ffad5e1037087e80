import { Fragment } from 'react';
import { Span, Text } from './Text';

/** Text with a search's `hits` marked. They are `[start, end]` ranges, in order and apart. */
export function MarkedText({ children: text, hits, ...props }) {
  return (
    <Text {...props}>
      {hits.map(([start, end], index) => (
        <Fragment key={start}>
          {text.slice(hits[index - 1]?.[1] ?? 0, start)}
          <Span tone="accentText" weight="semibold">
            {text.slice(start, end)}
          </Span>
        </Fragment>
      ))}
      {text.slice(hits.at(-1)?.[1] ?? 0)}
    </Text>
  );
}
