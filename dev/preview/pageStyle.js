import { palettes } from '../../src/constants/palette';

const FONT_WEIGHTS = ['Regular', 'Medium', 'SemiBold', 'Bold', 'ExtraBold'];

/** Loads every font before the first layout, as a phone has them at launch. */
export async function loadFonts() {
  await Promise.all(
    FONT_WEIGHTS.map(weight => {
      const family = `RedditSans-${weight}`;
      const font = new FontFace(
        family,
        `url(/assets/assets/fonts/${family}.ttf)`,
      );
      document.fonts.add(font);
      return font.load();
    }),
  );
}

/**
 * Exposes the palette to the preview's own CSS as `--page-NAME`. The prefix
 * keeps these variables from standing in for one that the app fails to set.
 */
export function applyPageColors() {
  const darkModeQuery = window.matchMedia('(prefers-color-scheme: dark)');
  function setColorVariables() {
    const palette = darkModeQuery.matches ? palettes.dark : palettes.light;
    for (const [name, color] of Object.entries(palette)) {
      document.documentElement.style.setProperty(`--page-${name}`, color);
    }
  }
  setColorVariables();
  darkModeQuery.addEventListener('change', setColorVariables);
}
