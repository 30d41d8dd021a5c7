const NUMBER_WIDTH = 12;

/** Plain comparison of these keys puts "D2" before "D10". Hermes's Intl.Collator is too slow. */
function buildNaturalKey(text: string): string {
  return text.toLowerCase().replace(/\d+/g, (digits) => digits.padStart(NUMBER_WIDTH, '0'));
}

export function sortNaturally<Item>(items: Item[], getText: (item: Item) => string): Item[] {
  return items
    .map((item) => ({ item, key: buildNaturalKey(getText(item)) }))
    .sort((first, second) => (first.key < second.key ? -1 : Number(first.key > second.key)))
    .map(({ item }) => item);
}
