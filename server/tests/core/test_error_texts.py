"""The app shows a generic text for a code that it cannot translate."""

import json
from pathlib import Path

import pytest

from serwo.core.error_handlers import FIELD_CODES
from tests.support.error_codes import find_field_codes, find_refusal_codes

LOCALES_DIRECTORY = Path(__file__).parents[3] / "src" / "i18n" / "locales"
# Only the main edition's requests, which the app never sends, can get these.
INTEGRATION_CODES = {"cursor_expired", "invalid_api_key"}

pytestmark = pytest.mark.parametrize("language", ["pl", "en"])


def list_translated_codes(language, group):
    paths = (LOCALES_DIRECTORY / language).glob("*.json")
    return {code for path in paths for code in json.loads(path.read_bytes()).get(group, {})}


def test_each_refusal_code_has_a_text(language):
    codes = find_refusal_codes() - INTEGRATION_CODES

    assert {"order_closed", "invalid_credentials"} <= codes
    assert codes - list_translated_codes(language, "errors") == set()


def test_each_field_code_has_a_text(language):
    codes = find_field_codes() | set(FIELD_CODES.values())

    assert {"invalid_nip", "gross_mismatch", "same_warehouse"} <= codes
    assert codes - list_translated_codes(language, "fieldErrors") == set()
