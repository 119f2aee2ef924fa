from duskline_pipeline.catalog.search_terms import build_search_terms, split_words


def test_words_lose_accents_case_and_separators():
    assert split_words(" São  Paulo, Tromsø-ŁÓDŹ ") == ["sao", "paulo", "tromso", "lodz"]


def test_name_is_indexed_whole_and_by_word():
    assert build_search_terms(["Las Vegas"]) == {"las": False, "vegas": False, "lasvegas": True}


def test_alternative_spellings_are_indexed():
    terms = build_search_terms(["München", "O’Fallon", "St. Louis"])

    assert {"munchen", "muenchen", "o'fallon", "ofallon", "fallon", "saintlouis"} <= terms.keys()
