@import 'tailwindcss';
@import '@fontsource/dm-sans/400.css';
@import '@fontsource/dm-sans/600.css';
@import '@fontsource/dm-sans/700.css';
@import '@fontsource/barlow-condensed/latin-700.css';
@import '@fontsource/syne/700.css';
@config '../tailwind.config.ts';

@theme {
  --font-sans: 'DM Sans', system-ui, sans-serif;
  --font-figure: 'Barlow Condensed', 'DM Sans', sans-serif;
  --font-title: 'Syne', 'DM Sans', sans-serif;
}

@layer base {
  body {
    @apply bg-page text-sm text-ink antialiased;
  }
  :focus-visible {
    @apply outline-2 outline-offset-2 outline-info;
  }
  .on-green :focus-visible {
    @apply outline-accent;
  }
  button:enabled,
  select,
  summary {
    @apply cursor-pointer;
  }
}

/* Its padding makes a 48 px target, and its margins give that room back to the text around it. */
@utility link {
  @apply relative -my-3.5 inline-block min-w-12 py-3.5 text-left font-semibold text-primary underline decoration-primary/30 underline-offset-4 hover:decoration-primary;
}

@utility control {
  @apply min-h-12 rounded-chip border border-input-border bg-input px-3 text-ink placeholder:text-placeholder aria-invalid:border-danger;
}

@utility panel {
  @apply rounded-row border border-border bg-card shadow-xs;
}

/* Leaflet's and Geoman's own styles are in no layer, so these must not be either. */
[data-tool='pin'] .leaflet-container {
  cursor: crosshair;
}
.leaflet-container .pin-handle {
  cursor: move;
  border-radius: 50%;
  border: 2px dashed var(--selected);
}
.leaflet-container .marker-icon {
  border: 2px solid var(--selected);
  z-index: 100000 !important;
}
