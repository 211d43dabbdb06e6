import iconFontUrl from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';

const appFonts = require.context('../../assets/fonts', false, /\.ttf$/);

// As on a phone, a font's family name is its file name.
const fontUrlsByFamily = {
  MaterialDesignIcons: iconFontUrl,
  ...Object.fromEntries(appFonts.keys().map((key) => [key.replace(/^\.\/|\.ttf$/g, ''), appFonts(key)])),
};

export async function loadFonts() {
  // The full weight range keeps the browser from synthesizing bold on top of a bold file.
  const fontFaces = Object.entries(fontUrlsByFamily).map(
    ([family, url]) => new window.FontFace(family, `url(${url})`, {weight: '100 900'}),
  );
  fontFaces.forEach((fontFace) => document.fonts.add(fontFace));
  await Promise.all(fontFaces.map((fontFace) => fontFace.load()));
}
