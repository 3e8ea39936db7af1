import Button from '../../../Control/Button/Button';
import FormField from '../../../Control/Form/FormField';
import Notice from '../../../Control/Display/Notice';

// The fields and button of a useSubmit form that signs in.
export default function Credentials({
  form: { control, submit, busy, failure },
}) {
  return (
    <>
      <FormField
        control={control}
        name="email"
        label="E-mail"
        keypad="email"
        autoComplete="username"
        onSubmit={submit}
      />
      <FormField
        control={control}
        name="password"
        label="Password"
        password
        autoComplete="current-password"
        onSubmit={submit}
      />
      {failure ? <Notice tone="danger" message={failure} /> : null}
      <Button title="Sign in" busy={busy} onPress={submit} />
    </>
  );
}
