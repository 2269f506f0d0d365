export const filePart = async (uri, format) => ({
  uri,
  name: `photo.${format}`,
  type: `image/${format}`,
});
