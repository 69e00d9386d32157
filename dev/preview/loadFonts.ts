const fontUrlsByPath = import.meta.glob<string>('../../assets/fonts/*.ttf', {
  eager: true,
  import: 'default',
});

function createFontFaceRule(family: string, url: string): string {
  return `@font-face {font-family: "${family}"; src: url("${url}");}`;
}

/** Loads each font under its file name, as a phone does. View capture finds fonts only in style sheets. */
export async function loadFonts(): Promise<void> {
  const style = document.createElement('style');
  for (const [path, url] of Object.entries(fontUrlsByPath)) {
    const family = path.slice(path.lastIndexOf('/') + 1, -'.ttf'.length);
    style.append(createFontFaceRule(family, url));
  }
  document.head.append(style);

  await Promise.all([...document.fonts].map(font => font.load()));
}
