/** Replaces the space between a number and its unit with a no-break space. */
export function joinUnits(text) {
  return text.replace(/(\d) (g|s|min|h|°C)\b/g, '$1\u00a0$2');
}
