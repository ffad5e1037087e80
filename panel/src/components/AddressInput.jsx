import { Input } from 'antd';
import { useMe } from '../api/session.js';

/** An address in the organisation's domain: only the part before it is typed. */
export function AddressInput({ value = '', onChange, ...props }) {
  const ending = `@${useMe().data?.organisation.mailDomain}`;
  const whole = (typed) => (!typed || typed.includes('@') ? typed : typed + ending);
  return (
    <Input
      autoCapitalize="none"
      autoComplete="off"
      suffix={<span className="text-textMuted">{ending}</span>}
      value={value.endsWith(ending) ? value.slice(0, -ending.length) : value}
      onChange={(event) => onChange(whole(event.target.value.trim()))}
      {...props}
    />
  );
}
