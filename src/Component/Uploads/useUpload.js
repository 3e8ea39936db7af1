import { useRef, useState } from 'react';
import { LIMITS } from '../../../domain/values/limits.js';
import { commitFile, previewFile } from '../../API/UploadsAPI.js';
import { useMutation } from '../../Hooks/useServer.js';
import { useServices } from '../../Hooks/useServices.js';

const TOO_LARGE = `The file is larger than ${LIMITS.uploadBytes / 1024 / 1024} MB. Split it into several.`;
const NO_CHOICES = { columns: {}, values: {}, answers: {} };

// A browser will not send a file that was edited after it was picked.
const messageOf = error =>
  error.code === 'unreachable'
    ? `${error.message} If you changed the file after choosing it, choose it again.`
    : error.message;

// One file's way from the picker through preview to commit. `step` is set while the server has it:
// 'preview', 'commit', or 'recheck' after a choice, during which the last preview stays on screen.
export function useUpload(entity) {
  const { api, device } = useServices();
  const sendCommit = useMutation(commitFile);
  const [states, setStates] = useState({});
  const wanted = useRef({}).current;
  const state = states[entity] ?? {};
  const set = (next, kind = entity) =>
    setStates(all => ({ ...all, [kind]: next }));
  const update = (change, kind = entity) =>
    setStates(all => ({ ...all, [kind]: { ...all[kind], ...change } }));

  // Choices made while the server has the file are sent together once it has answered.
  async function check(kind, file, choices) {
    const isRunning = Boolean(wanted[kind]);
    wanted[kind] = choices;
    if (isRunning) return;
    let checked;
    let outcome;
    while (checked !== wanted[kind]) {
      checked = wanted[kind];
      outcome = await previewFile(api, kind, file, checked, sent =>
        update({ sent }, kind),
      ).then(
        report => ({ report, source: report.source }),
        error => ({
          failure: messageOf(error),
          source: error.details?.source,
          canRetry: !(error.status < 500),
        }),
      );
    }
    delete wanted[kind];
    set({ file, choices: checked, ...outcome }, kind);
  }

  function start(kind, file, choices = NO_CHOICES) {
    set({ file, choices, step: 'preview', sent: 0 }, kind);
    return check(kind, file, choices);
  }

  async function pick() {
    try {
      const file = await device.files.pickFile({ kinds: ['csv'] });
      const isMended = file?.name === state.file?.name && !state.committed;
      if (file?.size > LIMITS.uploadBytes) set({ file, failure: TOO_LARGE });
      else if (file)
        await start(
          entity,
          file,
          isMended
            ? { ...NO_CHOICES, ...state.choices, encoding: undefined }
            : undefined,
        );
    } catch (error) {
      set({ failure: error.message });
    }
  }

  function choose(change) {
    const choices = { ...state.choices, ...change };
    update({ choices, step: 'recheck' });
    check(entity, state.file, choices);
  }

  async function commit() {
    const { file, choices } = state;
    update({ step: 'commit', sent: 0, failure: undefined });
    try {
      const report = await sendCommit(entity, file, choices, sent =>
        update({ sent }),
      );
      set({ file, choices, report, source: report.source, committed: true });
    } catch (error) {
      update({ step: undefined, failure: messageOf(error) });
    }
  }

  function moveTo(kind) {
    set({});
    start(kind, state.file, {
      ...NO_CHOICES,
      encoding: state.choices.encoding,
      sheet: state.source.sheet,
    });
  }

  const retry = () => start(entity, state.file, state.choices);

  return { ...state, pick, choose, commit, moveTo, retry };
}
