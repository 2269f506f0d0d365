export const filePart = async (uri) => (await fetch(uri)).blob();
