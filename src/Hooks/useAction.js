import { useRef, useState } from 'react';
import { useDispatch } from 'react-redux';

// Runs one thunk at a time, so that a double tap does its work once. `run` resolves to whether it succeeded.
export function useAction(onFailure) {
  const dispatch = useDispatch();
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  async function run(thunk) {
    if (running.current) return false;
    running.current = true;
    setBusy(true);
    try {
      await dispatch(thunk);
      return true;
    } catch (error) {
      onFailure(error);
      return false;
    } finally {
      running.current = false;
      setBusy(false);
    }
  }
  return { run, busy };
}
