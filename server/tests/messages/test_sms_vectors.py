"""The app's tests read the same file, so the composer counts the parts that the server sends."""

import json
from pathlib import Path

import pytest

from serwo.messages.sms_encoding import MAX_SMS_PART_COUNT, count_sms_parts, is_gsm_text

VECTORS = json.loads((Path(__file__).parents[3] / "test-vectors" / "sms.json").read_bytes())


@pytest.mark.parametrize("vector", VECTORS["partCounts"])
def test_part_count_matches_vector(vector):
    assert count_sms_parts(vector["text"] * vector["repeatCount"]) == vector["expected"]


def test_gsm_alphabet_matches_vector():
    characters = map(chr, range(0x10000))

    assert set(filter(is_gsm_text, characters)) == set(VECTORS["gsmAlphabet"])


def test_part_limit_matches_vector():
    assert VECTORS["maxPartCount"] == MAX_SMS_PART_COUNT
