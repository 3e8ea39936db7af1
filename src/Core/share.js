import { Share } from 'react-native';

// Resolves to 'shared' or 'dismissed'; the web twin adds 'copied'.
export async function shareText(text, { title } = {}) {
  const { action } = await Share.share(
    { message: text, title },
    { subject: title },
  );
  return action === Share.dismissedAction ? 'dismissed' : 'shared';
}
