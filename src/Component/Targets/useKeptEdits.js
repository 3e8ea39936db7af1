import { useEffect, useMemo, useRef } from 'react';
import { useSelector } from 'react-redux';
import { isPending } from '../../../domain/targets/targetDraft.js';
import { toast } from '../../Control/Overlay/toast';
import { useServices } from '../../Hooks/useServices.js';

const warn = () =>
  toast('This device cannot keep unsaved changes. Save before you leave.', {
    tone: 'warning',
  });

async function readEdits(storage) {
  const stored = await storage.getMany(await storage.getAllKeys());
  return new Map(
    Object.entries(stored)
      .filter(([, text]) => text)
      .map(([key, text]) => [key, JSON.parse(text)]),
  );
}

// Keeps the user's unsaved cells on the device, each under its own key so that two tabs lose none of
// each other's. `onFound` gets those of an earlier visit. Returns `keep(editsBefore, editsAfter)`.
export default function useKeptEdits(onFound) {
  const { device } = useServices();
  const userId = useSelector(state => state.session.user?.id);
  const first = useRef({ userId, onFound }).current;
  const storage = useMemo(
    () => device.openStorage(`targets-${first.userId}`),
    [device, first],
  );

  useEffect(() => {
    readEdits(storage).then(kept => kept.size && first.onFound(kept), warn);
  }, [storage, first]);

  return (before, after) => {
    const changed = [...after]
      .filter(([key, edit]) => edit !== before.get(key) && isPending(edit))
      .map(([key, edit]) => [key, JSON.stringify(edit)]);
    const gone = [...before.keys()].filter(
      key => isPending(before.get(key)) && !isPending(after.get(key)),
    );
    if (changed.length)
      storage.setMany(Object.fromEntries(changed)).catch(warn);
    if (gone.length) storage.removeMany(gone).catch(warn);
  };
}
