import { colors, radii, tones } from '@sugarhouse/client/theme/tokens';

const kebab = (name: string): string => name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
const onCard = (percent: number): string =>
  `color-mix(in srgb, ${colors.primary} ${percent}%, ${colors.card})`;

/** The phone's tokens as classes: `bg-primary`, `text-on-primary-muted`, `text-danger`, `bg-danger-ground`, `rounded-row`. */
export default {
  theme: {
    extend: {
      colors: Object.fromEntries([
        ...Object.entries(colors).map(([name, color]) => [kebab(name), color]),
        ...Object.entries(tones).flatMap(([name, { text, ground }]) => [
          [name, text],
          [`${name}-ground`, ground],
        ]),
        // Opaque, since table rows scroll under them.
        ['heading', onCard(88)],
        ['stripe', onCard(5)],
      ]),
      borderRadius: Object.fromEntries(Object.entries(radii).map(([name, px]) => [name, `${px}px`])),
    },
  },
};
