import { confirm } from '../../Control/Overlay/questions';
import { toastFailure } from '../../Control/Overlay/toast';
import { saveDraft } from '../../Controller/RecordController';

// Asks first. Resolves to whether the draft is gone.
export default async function discardDraft(dispatch, key, outletName) {
  const agreed = await confirm({
    title: 'Discard this draft?',
    message: `What you entered for ${outletName} and did not save will be lost.`,
    confirmLabel: 'Discard',
    cancelLabel: 'Keep it',
    danger: true,
  });
  if (!agreed) return false;
  try {
    await dispatch(saveDraft(key, null));
    return true;
  } catch (error) {
    toastFailure(error);
    return false;
  }
}
