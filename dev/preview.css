/* Removes two differences between the browser preview and a phone. */

/*
 * A covered stack screen keeps its layout on a phone. In a browser React Navigation sets
 * `display: none`, where FlashList measures every row as 0 high and so mounts all of them.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* Text fields show focus with their caret and border, not with the browser's outline. */
input:focus,
textarea:focus {
  outline: none;
}
