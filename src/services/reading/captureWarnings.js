/**
 * The reasons why a read's text may be wrong or incomplete, in the order in which they are spoken.
 *
 * @returns {{name: string, formatText: (formatter: {t: Function}) => string}[]}
 */
export function listCaptureWarnings({
  lowConfidence,
  cutOffEdges,
  isTruncated,
}) {
  const messageKeys = {
    lowConfidence: lowConfidence ? ['reading.notices.lowConfidence'] : [],
    cutOff: cutOffEdges.map(edge => `reading.notices.cutOff.${edge}`),
    truncated: isTruncated ? ['reading.notices.truncated'] : [],
  };
  return Object.entries(messageKeys)
    .filter(([, keys]) => keys.length > 0)
    .map(([name, keys]) => ({
      name,
      formatText: ({ t }) => keys.map(key => t(key)).join(' '),
    }));
}
