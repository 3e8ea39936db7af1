import { useState } from 'react';
import { Box } from '../Control/Layout/bare';
import TabPages from '../Control/Tabs/TabPages';
import Tabs from '../Control/Tabs/Tabs';
import { useWide } from '../Themes/theme';
import Screen from './Screen';

// A Screen under a strip of `tabs`, which on a phone can also be swiped.
export default function TabbedScreen({ tabs, ...screen }) {
  // Decided once: a pager added or removed as a tablet is turned would remount the page.
  const [swipes] = useState(!useWide());
  const paged = body => <TabPages {...tabs}>{body}</TabPages>;
  return (
    <Screen
      top={
        tabs && (
          <Box dataSet={{ print: 'hide' }}>
            <Tabs {...tabs} />
          </Box>
        )
      }
      around={swipes && tabs ? paged : undefined}
      {...screen}
    />
  );
}
