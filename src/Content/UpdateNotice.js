import { useSyncExternalStore } from 'react';
import Notice from '../Control/Display/Notice';
import { toastFailure } from '../Control/Overlay/toast';
import { finishWrites } from '../Controller/AppController.js';
import { applyUpdate, hasUpdate, watchUpdate } from '../Core/installation';
import { useAction } from '../Hooks/useAction.js';

const update = dispatch => applyUpdate(() => dispatch(finishWrites()));

function Offer() {
  const { run, busy } = useAction(toastFailure);
  return (
    <Notice
      slim
      icon="update"
      message="A new version is ready."
      action={{ label: 'Update', busy, onPress: () => run(update) }}
    />
  );
}

export default function UpdateNotice() {
  return useSyncExternalStore(watchUpdate, hasUpdate) ? <Offer /> : null;
}
