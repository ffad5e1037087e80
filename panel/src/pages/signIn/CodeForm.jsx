import { signInLimits } from '@turna/common/limits';
import { Alert, Button, Input } from 'antd';
import { useResendCode, useVerifyCode } from '../../api/session.js';
import { wordsOf } from './refusals.js';

const sourceOf = ({ method, sentTo }) =>
  ({
    sms: `${sentTo} numarasına SMS ile gönderdiğimiz`,
    email: `${sentTo} adresine gönderdiğimiz`,
    authenticator: 'Doğrulama uygulamanızdaki',
  })[method];

export function CodeForm({ challenge, onBack }) {
  const verify = useVerifyCode(challenge.pendingToken);
  const resend = useResendCode(challenge.pendingToken);
  const latest = resend.submittedAt > verify.submittedAt ? resend : verify;

  return (
    <div className="flex flex-col gap-5">
      <div>
        <h1 className="text-[22px] font-bold leading-7 tracking-tight">İki adımlı doğrulama</h1>
        <p className="mt-1 text-textMuted">
          {sourceOf(challenge)} {signInLimits.codeDigits} haneli kodu girin.
        </p>
      </div>
      <Input.OTP
        // A refused code leaves fresh, empty boxes.
        key={verify.isError && verify.submittedAt}
        autoFocus
        aria-label="Doğrulama kodu"
        className="justify-between [&_input]:h-14 [&_input]:w-11 [&_input]:!text-xl"
        size="large"
        inputMode="numeric"
        autoComplete="one-time-code"
        length={signInLimits.codeDigits}
        disabled={verify.isPending || verify.error?.code === 'locked'}
        onChange={(code) => verify.mutate(code)}
      />
      {latest.error && <Alert type="error" showIcon title={wordsOf(latest.error)} />}
      {latest === resend && resend.isSuccess && (
        <Alert type="success" showIcon title="Yeni kod gönderildi" />
      )}
      <div className="flex justify-between">
        <Button onClick={onBack}>Girişe dön</Button>
        {challenge.sentTo && (
          <Button loading={resend.isPending} onClick={() => resend.mutate()}>
            Yeni kod gönder
          </Button>
        )}
      </div>
    </div>
  );
}
