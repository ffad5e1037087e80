import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Mail from 'lucide-react-native/icons/mail';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { Button, IconButton, TextButton } from '../../components/Button';
import { Halo } from '../../components/EmptyState';
import { FieldError, FormField } from '../../components/Field';
import { Footnote } from '../../components/Labels';
import { FormScroll, Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { serverText, signInText } from '../../strings/auth';
import { commonText } from '../../strings/common';
import { ServerSheet } from './components/ServerSheet';
import { useServerUrl } from './hooks/useServerForm';
import { useSignInForm } from './hooks/useSignInForm';

export function SignInScreen() {
  const { form, submit } = useSignInForm();
  const { errors, isSubmitting, isSubmitted } = form.formState;
  const endedBecause = useSelector((state) => state.account.endedBecause);
  const [passwordShown, setPasswordShown] = useState(false);
  const [choosingServer, setChoosingServer] = useState(false);
  const signIn = useServerUrl() ? submit : () => setChoosingServer(true);

  const passwordToggle = (
    <IconButton
      kind="quiet"
      icon={passwordShown ? EyeOff : Eye}
      label={passwordShown ? signInText.hidePassword : signInText.showPassword}
      onPress={() => setPasswordShown(!passwordShown)}
    />
  );

  return (
    <Screen glow>
      <FormScroll>
        <View className="w-full max-w-[420px] grow justify-center gap-4 self-center">
          <View className="mb-5 items-center">
            <Halo size={124} />
            <Text role="heading" size="wordmark" className="mt-1">
              {commonText.appName}
            </Text>
            <Text tone="textSoft" className="mt-1 text-center">
              {signInText.tagline}
            </Text>
          </View>
          <FormField
            control={form.control}
            name="email"
            label={signInText.email}
            placeholder={signInText.emailExample}
            icon={Mail}
            inputMode="email"
            autoComplete="username"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="next"
            onSubmitEditing={() => form.setFocus('password')}
          />
          <FormField
            control={form.control}
            name="password"
            label={signInText.password}
            icon={LockKeyhole}
            end={passwordToggle}
            secureTextEntry={!passwordShown}
            autoComplete="current-password"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="go"
            onSubmitEditing={signIn}
          />
          <FieldError>
            {isSubmitted ? errors.root?.message : signInText.endings[endedBecause]}
          </FieldError>
          <Button
            title={signInText.submit}
            endIcon={ArrowRight}
            busy={isSubmitting}
            className="mt-2"
            onPress={signIn}
          />
          <Text size="caption" tone="textMuted" className="text-center">
            {signInText.accountsNote}
          </Text>
        </View>
        <View className="items-center">
          <Footnote icon={ShieldCheck} iconTone="accentText">
            {signInText.promise}
          </Footnote>
          <TextButton
            title={serverText.title}
            tone="textMuted"
            onPress={() => setChoosingServer(true)}
          />
        </View>
      </FormScroll>
      {choosingServer && <ServerSheet onClose={() => setChoosingServer(false)} />}
    </Screen>
  );
}
