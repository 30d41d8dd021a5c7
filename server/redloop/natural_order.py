import re

# Longer numbers are ordered as text.
MAX_DIGIT_COUNT = 10


def build_natural_sort_key(text: str) -> tuple[str, str]:
    """Order N2-01 before N10-01, without regard to case."""
    return re.sub(r"\d+", lambda number: number[0].zfill(MAX_DIGIT_COUNT), text.casefold()), text
