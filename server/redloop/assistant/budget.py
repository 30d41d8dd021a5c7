"""Divides the model's context window. Ollama silently drops what overflows, so we count here."""

import math
import re
import textwrap
from collections import Counter
from collections.abc import Sequence

from redloop.errors import ErrorCode, ServiceError
from redloop.settings import Settings

# The tokenizer is unknown. English prose averages 4 bytes a token, and figures take more tokens.
BYTES_PER_TOKEN = 3
# Vision models commonly spend one token on a patch of 28 x 28 pixels.
PIXELS_PER_TOKEN = 28 * 28

# The first request may fill this fraction of the window. Tool results may extend it to the
# second fraction, and the rest is for the model's output.
PROMPT_FRACTION = 0.65
INPUT_FRACTION = 0.85

# An upper bound for the instructions and the tool definitions.
INSTRUCTION_TOKENS = 1500
# An overview, one crop and some text.
MIN_SHEET_TOKENS = 2600
PASSAGE_LENGTH = 600


def estimate_tokens(text: str) -> int:
    return math.ceil(len(text.encode()) / BYTES_PER_TOKEN)


def estimate_image_tokens(width: int, height: int) -> int:
    return math.ceil(width * height / PIXELS_PER_TOKEN)


def calculate_available_tokens(settings: Settings, question_text: str) -> int:
    """Return what the first request has left for company memory, sheets and earlier messages."""
    prompt_tokens = int(settings.language_model_context_tokens * PROMPT_FRACTION)
    return prompt_tokens - INSTRUCTION_TOKENS - estimate_tokens(question_text)


def require_question_within_budget(
    settings: Settings, question_text: str, sheet_count: int
) -> None:
    if calculate_available_tokens(settings, question_text) < sheet_count * MIN_SHEET_TOKENS:
        detail = (
            f"text_length={len(question_text)} with sheet_count={sheet_count} exceeds "
            f"LANGUAGE_MODEL_CONTEXT_TOKENS={settings.language_model_context_tokens}"
        )
        raise ServiceError(ErrorCode.LIMIT_EXCEEDED, detail)


def select_passages(passages: Sequence[str], query: str, token_limit: int) -> list[str]:
    """Keep the passages that best match `query` within `token_limit`, in their original order."""
    query_words = _extract_words(query)
    matches = [query_words & _extract_words(passage) for passage in passages]
    # A word that few passages contain says more about relevance than a common one.
    frequencies = Counter(word for words in matches for word in words)
    scores = [math.fsum(1 / frequencies[word] for word in words) for words in matches]
    selected_indexes = []
    for index in sorted(range(len(passages)), key=lambda index: -scores[index]):
        token_count = estimate_tokens(passages[index] + "\n")
        if token_count <= token_limit:
            token_limit -= token_count
            selected_indexes.append(index)
    return [passages[index] for index in sorted(selected_indexes)]


def excerpt_text(text: str, query: str, token_limit: int) -> str:
    """Return `text`, or its most relevant parts if it exceeds `token_limit`."""
    if estimate_tokens(text) <= token_limit:
        return text
    passages = textwrap.wrap(text, PASSAGE_LENGTH, replace_whitespace=False, break_on_hyphens=False)
    excerpts = [f"[excerpt] {passage}" for passage in passages]
    return "\n".join(select_passages(excerpts, query, token_limit))


def truncate_text(text: str, token_limit: int) -> str:
    return text.encode()[: token_limit * BYTES_PER_TOKEN].decode(errors="ignore")


def _extract_words(text: str) -> set[str]:
    return set(re.findall(r"\w+", text.casefold()))
