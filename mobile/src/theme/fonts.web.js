// Added by script, so that the fonts neither hold up the first paint nor compete with the code.
const href = `${__DEV__ ? '' : '/app'}/generated/fonts.css`;
document.head.append(Object.assign(document.createElement('link'), { rel: 'stylesheet', href }));

export const useFontsReady = () => true;
