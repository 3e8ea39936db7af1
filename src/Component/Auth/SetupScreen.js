import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { companySetup } from '../../../domain/company/settings.js';
import { localZone } from '../../../domain/dates/timeZones.js';
import { completeSetup } from '../../API/AuthAPI.js';
import TimeZoneField from '../../Content/TimeZoneField';
import Button from '../../Control/Button/Button';
import FormField from '../../Control/Form/FormField';
import Notice from '../../Control/Display/Notice';
import { signIn } from '../../Controller/SessionController.js';
import { useServices } from '../../Hooks/useServices.js';
import { useSubmit } from '../../Hooks/useSubmit.js';
import Welcome from './Page/Welcome';

export default function SetupScreen({ navigation, route }) {
  const dispatch = useDispatch();
  const services = useServices();
  const [timeZone] = useState(localZone);
  const { control, submit, busy, failure } = useSubmit({
    schema: companySetup,
    defaultValues: { name: '', email: '', password: '', timeZone },
    async onValid(values) {
      await completeSetup(services.api, {
        ...values,
        token: route.params?.token,
      });
      await dispatch(signIn(values));
    },
  });

  return (
    <Welcome
      title="Make the first admin"
      subtitle="This account sets up territories, products and everyone else."
    >
      <FormField
        control={control}
        name="name"
        label="Your name"
        autoComplete="name"
      />
      <FormField
        control={control}
        name="email"
        label="E-mail"
        keypad="email"
        autoComplete="username"
      />
      <FormField
        control={control}
        name="password"
        label="Password"
        password
        autoComplete="new-password"
        hint="At least 8 characters"
        onSubmit={submit}
      />
      <FormField
        control={control}
        name="timeZone"
        as={TimeZoneField}
        label="Company’s time zone"
      />
      {failure ? (
        <Notice
          tone="danger"
          message={failure}
          action={{
            label: 'Go to sign-in',
            onPress: () => navigation.navigate('SignIn'),
          }}
        />
      ) : null}
      <Button title="Create admin" busy={busy} onPress={submit} />
    </Welcome>
  );
}
