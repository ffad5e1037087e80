import { Alert, Button, Input } from 'antd';
import { readEnding } from '../../api/token.js';
import { wordsOf } from './refusals.js';

function Field({ as: Control = Input, name, label, errors, ...input }) {
  const error = errors?.[name];
  return (
    <div>
      <label htmlFor={name} className="mb-2 block">
        {label}
      </label>
      <Control
        id={name}
        name={name}
        status={error && 'error'}
        aria-invalid={Boolean(error)}
        aria-describedby={`${name}-error`}
        {...input}
      />
      <p id={`${name}-error`} aria-live="polite" className="min-h-6 text-danger">
        {error}
      </p>
    </div>
  );
}

/** A plain form that the server checks, so that the first page loads neither antd's Form nor the schemas. */
export function PasswordForm({ signIn }) {
  const errors = signIn.error?.fields;
  const problem = signIn.error ? wordsOf(signIn.error) : readEnding();

  function submit(event) {
    event.preventDefault();
    signIn.mutate(Object.fromEntries(new FormData(event.currentTarget)));
  }

  return (
    <form onSubmit={submit}>
      <h1 className="text-[22px] font-bold leading-7 tracking-tight">Giriş yapın</h1>
      <p className="mb-5 mt-1 text-textMuted">Kurumunuzun verdiği Turna hesabını kullanın.</p>
      <Field
        name="email"
        label="İş e-postası"
        errors={errors}
        autoFocus
        inputMode="email"
        autoComplete="username"
        autoCapitalize="none"
      />
      <Field
        as={Input.Password}
        name="password"
        label="Şifre"
        errors={errors}
        autoComplete="current-password"
      />
      {problem && !errors && <Alert className="!mb-5" type="error" showIcon title={problem} />}
      <Button type="primary" htmlType="submit" size="large" block loading={signIn.isPending}>
        Giriş yap
      </Button>
    </form>
  );
}
