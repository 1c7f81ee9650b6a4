/** A block that the token limit cut off has no closing tag. */
const THINK_BLOCK = /<think>.*?(?:<\/think>|$)/gis;
/** Some chat templates put the opening tag in the prompt, so only the closing tag is returned. */
const UNOPENED_THINK_BLOCK = /^.*<\/think>/is;

// A delimiter touches the text inside it and no letter or digit outside it. That excludes list
// bullets, multiplication signs and snake_case names.
const ASTERISK_EMPHASIS = /(?<![\p{L}\p{N}])\*(?!\s)(?<text>[^*\n]+)(?<!\s)\*(?![\p{L}\p{N}])/gu;
const UNDERSCORE_EMPHASIS =
  /(?<![\p{L}\p{N}_])(_{1,3})(?!\s)(?<text>[^_\n]+)(?<!\s)\1(?![\p{L}\p{N}_])/gu;

/** Removes a reasoning model's `<think>` blocks from `text`. */
export function stripThinkBlocks(text) {
  return text.replace(THINK_BLOCK, '').replace(UNOPENED_THINK_BLOCK, '');
}

/** Removes Markdown bold and italic delimiters from `text`. */
export function stripEmphasis(text) {
  return text
    .replaceAll('**', '')
    .replace(ASTERISK_EMPHASIS, '$<text>')
    .replace(UNDERSCORE_EMPHASIS, '$<text>');
}
