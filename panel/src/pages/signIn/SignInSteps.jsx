import { useSignIn } from '../../api/session.js';
import { CodeForm } from './CodeForm.jsx';
import { PasswordForm } from './PasswordForm.jsx';

export function SignInSteps() {
  const signIn = useSignIn();
  if (signIn.data) return <CodeForm challenge={signIn.data} onBack={signIn.reset} />;
  return <PasswordForm signIn={signIn} />;
}
