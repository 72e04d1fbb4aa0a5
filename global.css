@tailwind base;
@tailwind components;
@tailwind utilities;

/*
 * The router hides a covered screen with `display: none`. Its rows then have no
 * height, so a list would draw them all, and lose its place. Keep its layout.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
