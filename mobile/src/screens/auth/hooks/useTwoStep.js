import { useNavigation } from '@react-navigation/native';
import { signInLimits } from '@turna/common/limits';
import { useEffect, useRef, useState } from 'react';
import { messageOf } from '../../../api/ApiError';
import { useAccount } from '../../../api/session/context';
import { useNow } from '../../../hooks/useClock';
import { useToast } from '../../../hooks/useToast';
import { twoStepText } from '../../../strings/auth';
import { justSent, lockOf, useChallenge } from './challenge';

export function useTwoStep() {
  const account = useAccount();
  const navigation = useNavigation();
  const toast = useToast();
  const [challenge, setChallenge] = useChallenge();
  const [busy, setBusy] = useState(false);
  const [error, setError] = useState(null);
  const [wrongCodes, setWrongCodes] = useState(0);
  const sending = useRef(false);

  const now = useNow(500);
  const secondsUntil = (moment) => Math.max(0, Math.floor((moment - now) / 1000)) || 0;
  const { pendingToken, sentAt, lockedUntil } = challenge ?? {};
  const locked = lockedUntil > now;
  const stranded = !pendingToken && !locked;

  useEffect(() => {
    if (stranded) navigation.popTo('SignIn');
  }, [stranded, navigation]);

  function refuse(refusal) {
    if (['locked', 'wrongCode', 'codeExpired'].includes(refusal.code))
      setWrongCodes((count) => count + 1);
    if (refusal.code === 'locked') return setChallenge({ ...challenge, ...lockOf(refusal) });
    if (refusal.code !== 'challengeExpired') return setError(messageOf(refusal));
    toast.showError(refusal);
    return setChallenge(null);
  }

  async function call(path, body, onAnswer) {
    // A paste reports the full code more than once, and each report would cost a try.
    if (sending.current) return;
    sending.current = true;
    setBusy(true);
    setError(null);
    await account
      .guestHttp()
      .post(path, { pendingToken, ...body })
      .then(onAnswer)
      .catch(refuse);
    sending.current = false;
    setBusy(false);
  }

  return {
    challenge,
    busy,
    error,
    wrongCodes,
    locked,
    lockSeconds: secondsUntil(lockedUntil),
    resendSeconds: secondsUntil(sentAt + (signInLimits.resendSeconds + 1) * 1000),
    verify: (code) => call('/auth/verify', { code }, account.signIn),
    resend: () =>
      call('/auth/resend', {}, (renewed) => {
        setChallenge(justSent(renewed));
        toast.show(twoStepText.resent);
      }),
  };
}
