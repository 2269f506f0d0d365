/* The web app's own font files. A test checks that they load. */
@font-face {
  font-family: Inter;
  font-weight: 400;
  font-display: swap;
  src: url('/app/generated/Inter_400Regular.latin.woff2');
}

@font-face {
  font-family: Inter;
  font-weight: 600;
  font-display: swap;
  src: url('/app/generated/Inter_600SemiBold.latin.woff2');
}

@font-face {
  font-family: Inter;
  font-weight: 700;
  font-display: swap;
  src: url('/app/generated/Inter_700Bold.latin.woff2');
}
