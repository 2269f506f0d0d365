/* The colours of the app, from mobile/src/theme/palette.json. A test holds them to it. */
:root {
  color-scheme: light dark;
  --page: light-dark(#f4f7fb, #0a1526);
  --panel: light-dark(#ffffff, #13233b);
  --well: light-dark(#eaf1fb, #1b3050);
  --ink: light-dark(#1e293b, #eef3fb);
  --inkSoft: light-dark(#55657b, #a9b9cf);
  --brandInk: light-dark(#173b6c, #a9c8f5);
  --hairline: light-dark(#d9e2ec, #27405f);
  --outline: light-dark(#74849b, #7489a8);
  --band: light-dark(#173b6c, #173b6c);
  --bandChip: light-dark(#33537e, #33537e);
  --onBand: light-dark(#ffffff, #ffffff);
  --onBandWarm: light-dark(#ffb866, #ffb866);
  --bandOutline: light-dark(#93a9c9, #93a9c9);
  --action: light-dark(#f28c28, #f28c28);
  --onAction: light-dark(#0e2342, #0e2342);
  --actionEdge: light-dark(#bd6208, #f28c28);
  --actionInk: light-dark(#9e4f00, #ffb366);
  --actionWash: light-dark(#fff0dd, #3a2812);
  --goodInk: light-dark(#146948, #74ddae);
  --goodWash: light-dark(#e7f7ef, #10332a);
  --cautionInk: light-dark(#755c12, #ebcd72);
  --cautionWash: light-dark(#fff8e5, #352d12);
  --alarmInk: light-dark(#a03333, #ffa6a6);
  --alarmWash: light-dark(#fdecec, #40191f);
  --alarm: light-dark(#c23434, #ff8f8f);
  --onAlarm: light-dark(#ffffff, #2b0a0a);
  --shade: light-dark(#173b6c14, #00000033);
  --scrim: light-dark(#0a15268c, #000000b3);
}
