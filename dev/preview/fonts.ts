import iconFontUrl from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';

const textFontUrls = import.meta.glob<string>('../../src/assets/fonts/*.otf', {
  eager: true,
  import: 'default',
});

async function loadFont(family: string, url: string): Promise<void> {
  document.fonts.add(await new FontFace(family, `url(${url})`).load());
}

/** Registers each font under its file name, as the native projects do. */
export async function loadFonts(): Promise<void> {
  await Promise.all([
    loadFont('MaterialDesignIcons', iconFontUrl),
    ...Object.entries(textFontUrls).map(([path, url]) =>
      loadFont(path.replace(/^.*\/|\.otf$/g, ''), url),
    ),
  ]);
}
