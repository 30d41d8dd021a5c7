import { buildSearchKeys, SEARCHED_FIELDS, searchEntries, type SearchKeys } from './markerSearch';
import type { MarkerRecord } from '../../api/generated/schema';
import { sortNaturally } from '../naturalOrder';

/** Keeps the label order and the search keys for as long as no searched text changes. */
export class MarkerIndex {
  private markers: MarkerRecord[] = [];
  private entries: (SearchKeys & { markerIndex: number })[] = [];

  /** The matches of `query`, in natural order of their labels. */
  searchMarkers(markers: MarkerRecord[], query: string): MarkerRecord[] {
    if (markers !== this.markers && !haveSameText(markers, this.markers)) {
      const sortedMarkers = sortNaturally(
        markers.map((marker, markerIndex) => ({ marker, markerIndex })),
        ({ marker }) => marker.label,
      );
      // Keys that are built after the sort lie in memory in the order that a search reads them.
      this.entries = sortedMarkers.map(({ marker, markerIndex }) => {
        const { tokens, words } = buildSearchKeys(marker);
        return { tokens, words, markerIndex };
      });
    }
    this.markers = markers;
    return searchEntries(this.entries, query)
      .map((entry) => markers[entry.markerIndex])
      .filter((marker) => marker !== undefined);
  }
}

function haveSameText(markers: MarkerRecord[], others: MarkerRecord[]): boolean {
  return (
    markers.length === others.length &&
    markers.every((marker, index) => {
      const other = others[index];
      return marker === other || SEARCHED_FIELDS.every((field) => marker[field] === other?.[field]);
    })
  );
}
