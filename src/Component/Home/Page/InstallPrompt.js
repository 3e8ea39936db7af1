import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import Button from '../../../Control/Button/Button';
import { Stack } from '../../../Control/Layout/Layout';
import ListRow from '../../../Control/List/ListRow';
import Notice from '../../../Control/Display/Notice';
import Sheet from '../../../Control/Overlay/Sheet';
import Text from '../../../Control/Display/Text';
import { installsTo } from '../../../Core/installation';
import { selectCallDrafts } from '../../../Redux/draftSelectors.js';
import { selectUnsentCount } from '../../../Redux/selectors.js';

const PLACES = {
  homeScreen: {
    name: 'Home Screen',
    steps: [
      ['export-variant', 'Tap Share', 'In Safari’s toolbar, or its ••• menu'],
      ['plus-box-outline', 'Choose Add to Home Screen', 'Then tap Add'],
    ],
  },
  dock: {
    name: 'Dock',
    steps: [
      ['plus-box-outline', 'Choose Add to Dock', 'In Safari’s File menu'],
    ],
  },
};
const SIGN_IN = [
  'login',
  'Open it there and sign in',
  'Use only that icon from now on',
];

// The installed app has storage of its own, so work that is only here would stay behind.
function InstallSheet({ place, onClose }) {
  const navigation = useNavigation();
  const unsent = useSelector(selectUnsentCount) > 0;
  const drafted = useSelector(selectCallDrafts).length > 0;
  const openSync = () => {
    onClose();
    navigation.navigate('Sync');
  };
  return (
    <Sheet
      title={`Add to your ${place.name}`}
      onClose={onClose}
      footer={unsent && <Button grow title="Go to Sync" onPress={openSync} />}
    >
      <Text>
        Safari erases what a site has saved if you do not open it for a week,
        unsent calls included. An app on your {place.name} keeps it.
      </Text>
      {unsent || drafted ? (
        <Notice
          tone="warning"
          title={unsent ? 'Sync first' : 'Finish or discard your draft first'}
          message="Work that has not reached the server would stay behind in Safari."
        />
      ) : (
        <Stack gap={0}>
          {[...place.steps, SIGN_IN].map(([icon, title, detail], index) => (
            <ListRow
              plain
              key={title}
              title={`${index + 1}. ${title}`}
              {...{ icon, detail }}
            />
          ))}
        </Stack>
      )}
    </Sheet>
  );
}

export default function InstallPrompt() {
  const [open, setOpen] = useState(false);
  const place = PLACES[installsTo()];
  if (!place) return null;
  return (
    <>
      <Notice
        icon="cellphone-arrow-down"
        message={`Add this app to your ${place.name}, so that Safari keeps your work.`}
        action={{ label: 'Show how', onPress: () => setOpen(true) }}
      />
      {open && <InstallSheet place={place} onClose={() => setOpen(false)} />}
    </>
  );
}
