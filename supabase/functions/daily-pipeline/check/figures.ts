const UNIT_SPELLINGS = {
  '%': /%|per\s?cent\b/,
  crore: /(?:crores?|cr)\b/,
  'lakh crore': /lakhs?[\s-]+(?:crores?|cr)\b/,
  // LMT is lakh metric tonnes.
  lakh: /(?:lakhs?|lmt)\b/,
  thousand: /thousand\b/,
  million: /(?:million|mn)\b/,
  billion: /(?:billion|bn)\b/,
  trillion: /trillion\b/,
  'basis points': /(?:basis\s+points?|bps)\b/,
  // Legal texts write "two (2) months".
  days: /(?:\)\s*)?days?\b/,
  months: /(?:\)\s*)?months?\b/,
  years: /(?:\)\s*)?years?\b/,
  km: /(?:kms?|kilomet(?:re|er)s?)\b/,
  GW: /(?:gw|gigawatts?)\b/,
  MW: /(?:mw|megawatts?)\b/,
  tonnes: /(?:tonnes?|tons?)\b/,
  hectares: /(?:hectares?|ha)\b/,
};
const UNITS = Object.keys(UNIT_SPELLINGS);
const ONE_GROUP_PER_UNIT = Object.values(UNIT_SPELLINGS).map(({ source }) => `(${source})`);
const FIGURE = new RegExp(
  String.raw`(\d+(?:,+\d+)*(?:\.\d+)?)(?:[\s-]*(?:${ONE_GROUP_PER_UNIT.join('|')}))?`,
  'gi',
);

function figuresIn(text: string): { bare: string; withUnit: string }[] {
  return [...text.matchAll(FIGURE)].map(([, digits = '', ...spellings]) => {
    const bare = String(Number(digits.replaceAll(',', '')));
    const unit = UNITS[spellings.findIndex(Boolean)];
    return { bare, withUnit: unit ? `${bare} ${unit}` : bare };
  });
}

/** Returns a function that lists a text's figures which the source lacks, or gives in another unit. */
export function figuresMissingFrom(source: string): (text: string) => string[] {
  const stated = new Set(figuresIn(source).flatMap(({ bare, withUnit }) => [bare, withUnit]));
  return (text) =>
    figuresIn(text)
      .map(({ withUnit }) => withUnit)
      .filter((figure) => !stated.has(figure));
}
