import Loadable from '../../Content/Loadable';
import Screen from '../../Content/Screen';
import { Grid, Stack } from '../../Control/Layout/Layout';
import { useDirectory } from '../../Hooks/useDirectory.js';
import ExceptionLimits from '../Exceptions/ExceptionLimits';
import Backups from './Page/Backups';
import Holidays from './Page/Holidays';
import SettingsForm from './Page/SettingsForm';

export default function SettingsScreen() {
  const directory = useDirectory();
  return (
    <Screen title="Company settings">
      <Loadable {...directory}>
        {({ settings, holidays }) => (
          <Grid min={420}>
            <SettingsForm settings={settings} />
            <Stack gap="md">
              <Backups />
              <ExceptionLimits />
              <Holidays holidays={holidays} />
            </Stack>
          </Grid>
        )}
      </Loadable>
    </Screen>
  );
}
