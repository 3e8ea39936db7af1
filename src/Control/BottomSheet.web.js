import Dialog from './Dialog';

// The phone's sheet would bring Reanimated into the browser's first load.
export default function BottomSheet(props) {
  return <Dialog docked {...props} />;
}
