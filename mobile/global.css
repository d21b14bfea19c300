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
