/** Many desktop browsers have no share sheet. There the text is copied. */
export async function shareText(text) {
  if (!navigator.share) {
    await navigator.clipboard.writeText(text);
    return { copied: true };
  }
  await navigator.share({ text }).catch((error) => {
    if (error.name !== 'AbortError') throw error;
  });
  return { copied: false };
}
