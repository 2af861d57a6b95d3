import type { System } from '@/ports';

/** A browser has no splash screen and nothing to buzz with. */
export const browserSystem: System = {
  openSettings: () => alert('In a browser, permissions are set from the address bar.'),
  async loadFonts(files) {
    const faces = Object.entries(files).map(
      ([family, file]) => new FontFace(family, `url("${file}")`),
    );
    for (const face of await Promise.all(faces.map((face) => face.load())))
      document.fonts.add(face);
  },
  hideSplash: () => {},
  setAppearance(appearance) {
    document.documentElement.style.colorScheme = appearance === 'system' ? '' : appearance;
  },
  buzz: () => {},
};
