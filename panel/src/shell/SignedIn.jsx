import { useMe } from '../api/session.js';
import { useToken } from '../api/token.js';
import { EntryLayout } from '../components/EntryLayout.jsx';
import { Loaded } from '../components/Loaded.jsx';
import { SignInSteps } from '../pages/signIn/SignInSteps.jsx';

function WithProfile({ caption, children }) {
  const me = useMe();
  if (me.data) return children(me.data);
  return (
    <EntryLayout caption={caption}>
      <Loaded query={me} />
    </EntryLayout>
  );
}

/** Asks for a sign-in at whatever address was opened, then calls `children` with the user. */
export function SignedIn({ caption, children }) {
  if (useToken()) return <WithProfile caption={caption}>{children}</WithProfile>;
  return (
    <EntryLayout caption={caption}>
      <SignInSteps />
    </EntryLayout>
  );
}
