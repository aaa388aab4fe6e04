"""Canonical forms of names, numbers and accounts, for matching and search."""

import unicodedata

# Bounds the size of an index entry.
MAX_KEY_LENGTH = 200


def fold_text(text: str) -> str:
    """Remove letter case, diacritics and repeated whitespace."""
    decomposed_text = unicodedata.normalize("NFKD", " ".join(text.split())).upper().casefold()
    return "".join(char for char in decomposed_text if not unicodedata.combining(char))


def build_match_key(text: str) -> str:
    """Fold `text` and remove punctuation: `Acme B.V.` and `ACME BV` have the same key."""
    return ("".join(filter(str.isalnum, fold_text(text))) or text)[:MAX_KEY_LENGTH]


def normalize_identifier(identifier: str) -> str:
    """Return a bank account or tax id in upper case, without separators."""
    return build_match_key(identifier).upper()
