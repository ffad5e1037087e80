import { Children } from 'react';
import { View } from 'react-native';
import { AssistantFill } from './Gradients';
import { IconTile } from './Icon';
import { Tap } from './Tap';
import { Text } from './Text';

export const Card = ({ className = '', ...props }) => (
  <View
    className={`overflow-hidden rounded-card border border-border bg-surface ${className}`}
    {...props}
  />
);

/** A card of rows, with a line between each two. */
export function CardList({ children }) {
  return (
    <Card>
      {Children.toArray(children).map((row, index) => (
        <View key={row.key} className={index > 0 ? 'border-t border-border' : ''}>
          {row}
        </View>
      ))}
    </Card>
  );
}

/**
 * An icon, a title, a hint and something at the end. With `onPress`, the whole row is one control.
 * A hint makes the row larger, unless it is `dense`.
 */
export function CardRow({ icon, hue, title, hint, dense, end, ...tap }) {
  const large = hint && !dense;
  const className = 'min-h-12 flex-row items-center gap-3 px-3.5 py-2.5';
  const content = (
    <>
      {icon && <IconTile icon={icon} hue={hue} size={large ? 40 : 32} />}
      <View className="flex-1">
        <Text weight={large ? 'semibold' : 'medium'}>{title}</Text>
        {Boolean(hint) && (
          <Text size="caption" tone="textMuted">
            {hint}
          </Text>
        )}
      </View>
      {end}
    </>
  );
  if (!tap.onPress) return <View className={className}>{content}</View>;
  return (
    <Tap label={hint ? `${title}. ${hint}` : title} feedback="row" className={className} {...tap}>
      {content}
    </Tap>
  );
}

/** The card for whatever the assistant wrote. */
export function AssistantCard({ className = '', children, ...props }) {
  return (
    <View
      className={`overflow-hidden rounded-card border border-accentLine p-3.5 ${className}`}
      {...props}
    >
      <AssistantFill />
      {children}
    </View>
  );
}
