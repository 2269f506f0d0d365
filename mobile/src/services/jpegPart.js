export const jpegPart = async (uri) => ({ uri, name: 'photo.jpg', type: 'image/jpeg' });
