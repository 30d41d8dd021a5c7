"""Finds the listed labels in a line of text, in time independent of the number of labels."""

import re
from bisect import bisect_left
from collections.abc import Iterable, Iterator
from typing import NamedTuple

from redloop.device_import.labels import build_label_key, normalize_spelling
from redloop.plans.text_lines import RUN_SEPARATOR

# A label starts and ends at a token boundary, so "SD-1" never matches inside "SD-10" or "SD-1.2".
TOKEN = re.compile(rf"(?:[^\s,;()\[\]*/{RUN_SEPARATOR}]|(?<=\d),(?=\d{{3}}\b))+|[,;()\[\]*/]")
# These end a label only where another label follows.
WEAK_SEPARATORS = (RUN_SEPARATOR, "/")
# The rest of a longer identifier that is printed with spaces, as in "NAC 2 - 14".
SPACED_PREFIX = re.compile(r"(?<=\d [-–•·:] )")
SPACED_SUFFIX = re.compile(r" [-–•·:] \d+\b(?! ?cd)", re.IGNORECASE)


class LabelMatch(NamedTuple):
    key: str
    start_index: int
    end_index: int
    has_listed_spacing: bool


class LabelIndex:
    def __init__(self, labels: Iterable[str]) -> None:
        self._spellings = {build_label_key(label): normalize_spelling(label) for label in labels}
        self._sorted_keys = sorted(self._spellings)

    def find_matches(self, text: str) -> list[LabelMatch]:
        """Return matches that do not overlap, preferring the list's spacing, then the longest."""
        candidates = _remove_word_parts(text, list(self._iterate_candidates(text)))
        candidates.sort(key=lambda match: (not match.has_listed_spacing, -len(match.key)))
        matches = []
        matched_indexes: set[int] = set()
        for match in candidates:
            indexes = range(match.start_index, match.end_index)
            if matched_indexes.isdisjoint(indexes):
                matched_indexes.update(indexes)
                matches.append(match)
        return matches

    def _iterate_candidates(self, text: str) -> Iterator[LabelMatch]:
        spans = [token.span() for token in TOKEN.finditer(text)]
        for first_token_index, (start_index, _) in enumerate(spans):
            for last_token_index in range(first_token_index, len(spans)):
                end_index = spans[last_token_index][1]
                phrase = text[start_index:end_index]
                key = build_label_key(phrase)
                if key in self._spellings:
                    has_listed_spacing = normalize_spelling(phrase) == self._spellings[key]
                    yield LabelMatch(key, start_index, end_index, has_listed_spacing)
                elif not self._is_key_prefix(key):
                    break

    def _is_key_prefix(self, prefix: str) -> bool:
        index = bisect_left(self._sorted_keys, prefix)
        return index < len(self._sorted_keys) and self._sorted_keys[index].startswith(prefix)


def _remove_word_parts(text: str, matches: list[LabelMatch]) -> list[LabelMatch]:
    indexes_between_labels = {match.end_index for match in matches} & {
        match.start_index - 1 for match in matches
    }

    def is_boundary(index: int) -> bool:
        return text[index : index + 1] not in WEAK_SEPARATORS or index in indexes_between_labels

    return [
        match
        for match in matches
        if is_boundary(match.start_index - 1)
        and is_boundary(match.end_index)
        and not SPACED_PREFIX.match(text, match.start_index)
        and not SPACED_SUFFIX.match(text, match.end_index)
    ]
