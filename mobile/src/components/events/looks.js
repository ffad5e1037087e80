import Check from 'lucide-react-native/icons/check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';

export const RESPONSE_LOOKS = {
  accepted: { icon: Check, hue: 'success' },
  tentative: { icon: CircleQuestionMark, hue: 'warning' },
  declined: { icon: X, hue: 'danger' },
  needsAction: { icon: Clock, hue: 'neutral' },
};

const EVENT_HUES = {
  accepted: 'accent',
  needsAction: 'accent',
  tentative: 'warning',
  declined: 'neutral',
};

export const hueOfEvent = ({ response }) => EVENT_HUES[response] ?? 'violet';

export const keyOfEvent = ({ id, occurrence }) => `${id} ${occurrence}`;

/** The route params that open an event, or an occurrence of one. */
export const paramsOfEvent = ({ id, occurrence }) => (occurrence ? { id, occurrence } : { id });
