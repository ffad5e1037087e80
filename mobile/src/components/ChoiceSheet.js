import Check from 'lucide-react-native/icons/check';
import { CardList, CardRow } from './Card';
import { Icon } from './Icon';
import { Badge } from './Labels';
import { Sheet } from './Sheet';

/** A sheet of `options`, each `{ value, title, hint?, icon?, hue?, count? }`. Choosing one closes it. */
export function ChoiceSheet({ options, value, onChoose, onClose, children, ...sheet }) {
  function choose(chosen) {
    onClose();
    onChoose(chosen);
  }

  return (
    <Sheet onClose={onClose} {...sheet}>
      <CardList>
        {options.map(({ value: own, count, ...row }) => (
          <CardRow
            key={own}
            hue={own === value ? 'accent' : undefined}
            aria-current={own === value}
            end={
              <>
                <Badge count={count} />
                {own === value && <Icon as={Check} tone="accentText" />}
              </>
            }
            onPress={() => choose(own)}
            {...row}
          />
        ))}
      </CardList>
      {children}
    </Sheet>
  );
}
