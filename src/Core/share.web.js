export async function shareText(text, { title } = {}) {
  if (!window.isSecureContext) {
    throw new Error('Sharing needs the app to be opened over HTTPS.');
  }
  // Most desktop browsers have no share sheet.
  if (!navigator.share) {
    await navigator.clipboard.writeText(text);
    return 'copied';
  }
  return navigator.share({ text, title }).then(
    () => 'shared',
    error =>
      error.name === 'AbortError' ? 'dismissed' : Promise.reject(error),
  );
}
