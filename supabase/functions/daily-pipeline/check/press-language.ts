const PRESS_LANGUAGE = {
  'an honorific':
    /\b(?:(?<!PM[ -])shri|smt|sushri|hon['’]*ble|honourable|(?:his|her) excellency)\b/i,
  'a salutation': /\b(?:dear sir|madam|yours (?:faithfully|sincerely))\b/i,
  praise: /\b(?:visionary|(?:able|dynamic) (?:leadership|guidance))\b/i,
  'a social media post': /\bpost(?:ed)? on (?:X|social media)\b|[#@]\w{3}|pic\.twitter/i,
  'a link': /https?:|\bwww\.|\bclick here\b/i,
  'a sign-off': /\bwritten reply\b|\brelease id\b|\*\*\*/i,
  'a circular number': /\b(?:RBI|SEBI|HO)\/[\w()-]+\/[\w()-]*[\d/]/,
  'a relative date': /\b(?:[Tt]oday|[Yy]esterday|tomorrow)\b/,
};

/** Names each kind of press-office language in a text, with the words that show it. */
export function pressLanguageIn(text: string): string[] {
  return Object.entries(PRESS_LANGUAGE).flatMap(([kind, pattern]) => {
    const found = pattern.exec(text);
    return found ? [`${kind} ("${found[0]}")`] : [];
  });
}
