import { Platform, Pressable } from 'react-native';

const FEEDBACK = {
  control:
    'active:scale-[0.97] active:opacity-80 web:transition web:duration-100 web:hover:brightness-110',
  row: 'hover:bg-raised active:bg-raised',
};

/** react-native-web hears neither Enter on a link nor Space on a checkbox, radio, switch or tab. */
function pressByKey(event) {
  const { key, target, currentTarget } = event;
  const role = target.getAttribute('role');
  if (target !== currentTarget || role === 'button' || key !== (role === 'link' ? 'Enter' : ' '))
    return;
  event.preventDefault();
  if (!event.repeat) target.click();
}

export const KEY_PRESS = Platform.select({ web: { onKeyDown: pressByKey } });

/** Anything tappable. A control shrinks while pressed; with `feedback="row"` it lights up instead. */
export function Tap({ label, role = 'button', feedback = 'control', className = '', ...props }) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      // Phones know neither of these two.
      accessibilityState={{ selected: Boolean(props['aria-current'] || props['aria-pressed']) }}
      className={`${FEEDBACK[feedback]} ${className}`}
      {...KEY_PRESS}
      {...props}
    />
  );
}
