@tailwind base;
@tailwind components;
@tailwind utilities;

/* As on phones, text that may shrink breaks a long word, where a browser would push its neighbours out. */
.flex-1,
.shrink {
  min-width: 0;
}

[data-icon] {
  position: relative;
  font: 1em / normal ionicons;
}

/* A screen under another keeps its layout. At no size its lists would redraw, and again on the way back. */
@supports (content-visibility: hidden) {
  #root [aria-hidden='true'][style*='display: none'] {
    display: flex !important;
    content-visibility: hidden;
  }
}
