"""Spellings one edit away from a search key. Looking each up in the B-tree is faster than a trigram scan."""

from string import ascii_lowercase

MIN_TYPO_KEY_LENGTH = 4
MAX_TYPO_KEY_LENGTH = 30


def build_typo_variants(key: str) -> list[str]:
    """Return the keys that `key` becomes by one deletion, transposition, substitution or insertion.

    A postcode or a numbered street has none: a digit away is somewhere else.
    """
    if not MIN_TYPO_KEY_LENGTH <= len(key) <= MAX_TYPO_KEY_LENGTH or key[0].isdigit():
        return []
    # Alphabets of other scripts can be huge, so their keys borrow only their own letters.
    alphabet = set(ascii_lowercase if key.isascii() else key)
    variants = set()
    for index in range(len(key)):
        head, tail = key[:index], key[index:]
        variants.add(head + tail[1:])
        variants.add(head + tail[1:2] + tail[0] + tail[2:])
        variants.update(head + letter + tail[1:] for letter in alphabet)
        variants.update(head + letter + tail for letter in alphabet)
    return sorted(variants - {key})
