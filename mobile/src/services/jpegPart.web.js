export const jpegPart = async (uri) => (await fetch(uri)).blob();
