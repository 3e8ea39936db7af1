// Where a toast is put, and for how long. toast.js draws it.
import Toast from 'react-native-toast-message';

// Sliding in, its button would cross the footer's and take a tap meant for that, or dodge its own.
const IN_PLACE = { type: 'timing', duration: 0 };
const config = { drawn: ({ isVisible, props }) => isVisible && props.content };

export const show = (content, visibilityTime) =>
  Toast.show({ type: 'drawn', visibilityTime, props: { content } });
export const hide = () => Toast.hide();

export const ToastLayer = ({ bottom }) => (
  <Toast
    config={config}
    type="drawn"
    position="bottom"
    bottomOffset={bottom}
    swipeable={false}
    animationConfig={IN_PLACE}
  />
);
