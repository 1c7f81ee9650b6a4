/* Removes two differences between the browser preview and a phone. */

/*
 * On a phone, a covered screen or an inactive tab keeps its layout and is not drawn. In a browser
 * React Navigation draws inactive tabs behind the active one, and gives a covered screen
 * `display: none`, where FlashList measures every row as 0 high and so mounts all of them.
 */
[aria-hidden='true']:is([style*='display: none'], [style*='z-index: -1']) {
  display: flex !important;
  visibility: hidden;
}

/* Text fields show focus with their caret and border, not with the browser's outline. */
input:focus,
textarea:focus {
  outline: none;
}
