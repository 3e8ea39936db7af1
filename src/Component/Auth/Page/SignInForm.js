import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { credentials } from '../../../../domain/accounts/accounts.js';
import { codeUse } from '../../../../domain/accounts/codes.js';
import { serverAddress } from '../../../../domain/accounts/serverAddress.js';
import Button from '../../../Control/Button/Button';
import Notice from '../../../Control/Display/Notice';
import Text from '../../../Control/Display/Text';
import FormField from '../../../Control/Form/FormField';
import { Stack } from '../../../Control/Layout/Layout';
import { signIn, redeemCode } from '../../../Controller/SessionController.js';
import { useSubmit } from '../../../Hooks/useSubmit.js';

export default function SignInForm({ server, email, asksServer, onDone }) {
  const dispatch = useDispatch();
  const [withCode, setWithCode] = useState(false);
  const { control, submit, busy, failure, clearErrors } = useSubmit({
    schema: (withCode ? codeUse : credentials).extend({
      server: serverAddress,
    }),
    defaultValues: { server, email, code: '', password: '' },
    async onValid(values) {
      if (withCode) {
        await dispatch(redeemCode(values));
        // The code is spent, so if signing in fails, the next try needs only the password.
        setWithCode(false);
      }
      await dispatch(signIn(values));
      onDone?.();
    },
  });

  function toggle() {
    clearErrors();
    setWithCode(!withCode);
  }

  return (
    <>
      {asksServer && (
        <FormField
          control={control}
          name="server"
          label="Server address"
          keypad="url"
          placeholder="crm.example.com"
          hint="Your admin has it"
        />
      )}
      <FormField
        control={control}
        name="email"
        label="E-mail"
        keypad="email"
        autoComplete="username"
        onSubmit={submit}
      />
      {withCode && (
        <FormField
          control={control}
          name="code"
          label="One-time code"
          placeholder="XXXX-XXXX-XXXX-XXXX"
          autoCapitalize="characters"
          autoCorrect={false}
          autoComplete="one-time-code"
          onSubmit={submit}
        />
      )}
      <FormField
        control={control}
        name="password"
        label={withCode ? 'New password' : 'Password'}
        password
        autoComplete={withCode ? 'new-password' : 'current-password'}
        hint={
          withCode ? 'Choose your own, of at least 8 characters' : undefined
        }
        onSubmit={submit}
      />
      {failure ? <Notice tone="danger" message={failure} /> : null}
      <Button title="Sign in" busy={busy} onPress={submit} />
      <Stack gap={0}>
        <Text variant="detail" align="center">
          New here, or forgotten your password? Ask your manager or admin for a
          code.
        </Text>
        <Button
          variant="text"
          title={withCode ? 'I know my password' : 'I have a one-time code'}
          disabled={busy}
          onPress={toggle}
        />
      </Stack>
    </>
  );
}
