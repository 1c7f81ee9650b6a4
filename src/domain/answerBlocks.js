const LIST_ITEM = /^(?:[-*•]|(\d{1,2})[.)])\s+(.+)$/;

/**
 * Splits a coach answer into paragraphs (`marker` is null) and list items. No other markup is
 * interpreted.
 *
 * @returns {{ marker: string | null, text: string }[]}
 */
export function parseAnswerBlocks(answer) {
  const lines = answer.split('\n').map((line) => line.trim());
  return lines.filter(Boolean).map((line) => {
    const match = LIST_ITEM.exec(line);
    if (!match) return { marker: null, text: line };
    const [, itemNumber, text] = match;
    return { marker: itemNumber ? `${itemNumber}.` : '•', text };
  });
}
