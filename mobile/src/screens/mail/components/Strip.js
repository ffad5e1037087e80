import { Icon } from '../../../components/Icon';
import { Tap } from '../../../components/Tap';
import { Text } from '../../../components/Text';
import { unsentText } from '../../../strings/compose';

const FILLS = { warning: 'bg-warningSoft', danger: 'bg-dangerSoft' };

/** A line above the mail list that leads to something the user should know of. */
export const Strip = ({ icon, hue, text, onPress }) => (
  <Tap
    label={`${text}. ${unsentText.show}`}
    className={`mx-4 my-1 min-h-11 flex-row items-center gap-2 rounded-field px-3 ${FILLS[hue]}`}
    onPress={onPress}
  >
    <Icon as={icon} size={16} tone={hue} />
    <Text size="caption" weight="medium" tone={hue} className="flex-1">
      {text}
    </Text>
    <Text size="caption" weight="semibold">
      {unsentText.show}
    </Text>
  </Tap>
);
