import { useState } from 'react';
import { LIMITS } from '../../../domain/values/limits.js';
import { sendFile } from '../../API/UploadsAPI.js';
import { useMutation } from '../../Hooks/useServer.js';
import { useServices } from '../../Hooks/useServices.js';

const TOO_LARGE = `The file is larger than ${LIMITS.uploadBytes / 1024 / 1024} MB. Split it into several.`;

// One file's way from the picker through preview to commit. `step` is set while the server has it.
export function useUpload(entity) {
  const { device } = useServices();
  const upload = useMutation(sendFile);
  const [states, setStates] = useState({});
  const state = states[entity] ?? {};
  const set = next => setStates(all => ({ ...all, [entity]: next }));

  async function send(step, kept) {
    const { file } = kept;
    const onProgress = sent => set({ ...kept, step, sent });
    onProgress(0);
    try {
      const report = await upload(entity, step, file, onProgress);
      set({ file, report, committed: step === 'commit' });
    } catch (error) {
      // A browser will not send a file that was edited after it was picked.
      const hint =
        error.code === 'unreachable'
          ? ' If you changed the file after choosing it, choose it again.'
          : '';
      set({ ...kept, failure: error.message + hint });
    }
  }

  async function choose() {
    try {
      const file = await device.files.pickFile({ kinds: ['csv'] });
      if (file?.size > LIMITS.uploadBytes) set({ file, failure: TOO_LARGE });
      else if (file) await send('preview', { file });
    } catch (error) {
      set({ failure: error.message });
    }
  }

  return {
    ...state,
    choose,
    commit: () => send('commit', { file: state.file, report: state.report }),
  };
}
