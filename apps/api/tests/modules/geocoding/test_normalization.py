import pytest

from cochonnet.modules.geocoding.normalization import build_inner_word_keys, build_search_key


@pytest.mark.parametrize(
    ("text", "expected_key"),
    [
        ("L'Haÿ-les-Roses", "lhaylesroses"),
        ("l’hay  les roses", "lhaylesroses"),
        ("St. Malo", "saintmalo"),
        ("Ste-Foy", "saintefoy"),
        ("st", "st"),
        ("Vandœuvre", "vandoeuvre"),
        ("Łódź", "lodz"),
        ("Gießen", "giessen"),
        ("İSTANBUL", "istanbul"),
        ("Αθήνα", "αθηνα"),
        ("กรุงเทพ", "กรุงเทพ"),
        ("%_!", ""),
    ],
)
def test_search_key_ignores_case_accents_and_punctuation(text, expected_key):
    assert build_search_key(text) == expected_key


def test_inner_word_keys_skip_articles_and_prepositions():
    assert build_inner_word_keys("Camping de la Plage Bleue") == ["plagebleue", "bleue"]
