"""Search terms. `split_words` must match `splitWords` in src/data/catalog/searchText.ts."""

import re
import unicodedata
from collections.abc import Iterable

COMBINING_MARKS = re.compile("[\u0300-\u036f\u3099\u309a]")
APOSTROPHES = re.compile("[‘’ʻʼ`]")
SEPARATORS = re.compile(r'[\s,.;:()/&"“”«»、・·–—-]+')
LETTER_REPLACEMENTS = str.maketrans(
    {"ß": "ss", "æ": "ae", "œ": "oe", "ø": "o", "ł": "l", "đ": "d", "ð": "d", "þ": "th", "ı": "i"}
)
UMLAUT_REPLACEMENTS = str.maketrans({"ä": "ae", "ö": "oe", "ü": "ue"})
SYNONYMS = {"saint": "st", "st": "saint", "mount": "mt", "mt": "mount", "fort": "ft"}


def split_words(text: str) -> list[str]:
    """Split `text` into lower-case words without accents."""
    unaccented = COMBINING_MARKS.sub("", unicodedata.normalize("NFKD", text)).lower()
    normalized = APOSTROPHES.sub("'", unaccented).translate(LETTER_REPLACEMENTS)
    return [word for word in SEPARATORS.split(normalized) if word]


def build_search_terms(names: Iterable[str]) -> dict[str, bool]:
    """Map each term to whether it is a whole name, written without spaces, or only a word."""
    spellings = [words for name in names for words in _list_spellings(name) if words]
    word_terms = {word: False for words in spellings for word in words}
    return word_terms | {"".join(words): True for words in spellings}


def _list_spellings(name: str) -> list[list[str]]:
    words = split_words(name)
    return [
        words,
        [word.replace("'", "") for word in words if word.strip("'")],
        [part for word in words for part in word.split("'") if part],
        [SYNONYMS.get(word, word) for word in words],
        split_words(name.lower().translate(UMLAUT_REPLACEMENTS)),
    ]
