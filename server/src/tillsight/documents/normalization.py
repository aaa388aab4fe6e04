"""Canonical forms of names, numbers and accounts, for matching and search."""

import re
import unicodedata

# Bounds the size of an index entry.
MAX_KEY_LENGTH = 200
# Other combining marks, such as Japanese voicing marks and Thai vowels, distinguish words.
ACCENTS = re.compile("[\u0300-\u036f]")
# The Unicode major categories of letters, marks and numbers.
KEY_CATEGORIES = ("L", "M", "N")


def fold_text(text: str) -> str:
    """Remove letter case, accents and repeated whitespace."""
    decomposed_text = unicodedata.normalize("NFKD", " ".join(text.split())).upper().casefold()
    return unicodedata.normalize("NFC", ACCENTS.sub("", decomposed_text))


def build_match_key(text: str) -> str:
    """Fold `text` and remove punctuation: `Acme B.V.` and `ACME BV` have the same key."""
    key = "".join(
        char for char in fold_text(text) if unicodedata.category(char).startswith(KEY_CATEGORIES)
    )
    return (key or text)[:MAX_KEY_LENGTH]


def normalize_identifier(identifier: str) -> str:
    """Return a bank account or tax id in upper case, without separators."""
    return build_match_key(identifier).upper()
