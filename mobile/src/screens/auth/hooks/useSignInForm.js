import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { credentials } from '@turna/common/schemas/auth';
import { useForm } from 'react-hook-form';
import { messageOf } from '../../../api/ApiError';
import { useAccount } from '../../../api/session/context';
import { justSent, lockOf, useChallenge } from './challenge';

const FIELD_OF_REFUSAL = { wrongCredentials: 'password', disabled: 'email' };

export function useSignInForm() {
  const account = useAccount();
  const navigation = useNavigation();
  const [, setChallenge] = useChallenge();
  const form = useForm({
    resolver: zodResolver(credentials),
    defaultValues: { email: '', password: '' },
  });

  function proceed(challenge) {
    setChallenge(challenge);
    navigation.navigate('TwoStep');
  }

  const submit = form.handleSubmit(async (values) => {
    try {
      proceed(justSent(await account.guestHttp().post('/auth/login', values)));
    } catch (error) {
      if (error.code === 'locked') proceed(lockOf(error));
      else form.setError(FIELD_OF_REFUSAL[error.code] ?? 'root', { message: messageOf(error) });
    }
  });

  return { form, submit };
}
