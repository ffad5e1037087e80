import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useDispatch, useSelector } from 'react-redux';
import { z } from 'zod';
import { useAccount } from '../../../api/session/context';
import { useServices } from '../../../services/context';
import { preferencesChanged } from '../../../store/preferences';
import { serverText } from '../../../strings/auth';

const LOOPBACK = /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

const addressSchema = (allowsPlainHttp) =>
  z.object({
    address: z
      .string()
      .trim()
      .overwrite((typed) => (typed.includes('://') ? typed : `https://${typed}`))
      .pipe(z.url({ protocol: /^https?$/, error: serverText.invalid }))
      .transform((address) => new URL(address).origin)
      .refine(
        (origin) => allowsPlainHttp || origin.startsWith('https:') || LOOPBACK.test(origin),
        serverText.needsHttps,
      ),
  });

export function useServerUrl() {
  const { serverUrl } = useServices();
  return useSelector((state) => state.preferences.serverUrl) ?? serverUrl;
}

export function useServerForm(onSaved) {
  const { allowsPlainHttp, visitServer } = useServices();
  const account = useAccount();
  const dispatch = useDispatch();
  const form = useForm({
    resolver: zodResolver(addressSchema(allowsPlainHttp)),
    defaultValues: { address: useServerUrl() ?? '' },
  });

  const submit = form.handleSubmit(async ({ address }) => {
    if (visitServer) return visitServer(address);
    const health = await account
      .guestHttp(address)
      .get('/health')
      .catch(() => null);
    if (health?.service !== 'turna')
      return form.setError('address', { message: serverText.notTurna });
    dispatch(preferencesChanged({ serverUrl: address }));
    return onSaved();
  });

  return { form, submit };
}
