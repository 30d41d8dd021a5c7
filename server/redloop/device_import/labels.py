"""The spellings under which two labels name the same device."""

import re
import unicodedata

DASHES = "\u00ad\u2010\u2011\u2012\u2013\u2014\u2015\u2212"
# U+F0B7 is the bullet of the Symbol font.
BULLETS = "\u00b7\u2023\u2027\u2219\u22c5\u25aa\u25cf\u25e6\u30fb\uf0b7"
ZERO_WIDTH_CHARACTERS = "\u200b\u200c\u200d\u200e\u200f\u2060\ufeff"
CANONICAL_CHARACTERS = str.maketrans(
    DASHES + BULLETS, "-" * len(DASHES) + "•" * len(BULLETS), ZERO_WIDTH_CHARACTERS
)
# A space between digits is significant: "1 12" is neither "11 2" nor "112".
OPTIONAL_SPACE = re.compile(r"(?<!\d) | (?!\d)")


def normalize_spelling(text: str) -> str:
    """Unify letter case, dashes, bullets and runs of whitespace."""
    canonical_text = unicodedata.normalize("NFKC", text).translate(CANONICAL_CHARACTERS)
    return " ".join(canonical_text.casefold().split())


def build_label_key(label: str) -> str:
    return OPTIONAL_SPACE.sub("", normalize_spelling(label))
