"""The encoding and part count of an SMS, after GSM 03.38."""

import math
import string

MAX_SMS_PART_COUNT = 10

GSM_BASIC_CHARACTERS = frozenset(
    string.ascii_letters
    + string.digits
    + " \n\r!\"#$%&'()*+,-./:;<=>?@_£¥¤§¡¿èéùìòàäöñüåæßÇØøÅÆÉÄÖÑÜΔΦΓΛΩΠΨΣΘΞ"
)
# Each of these takes two septets.
GSM_EXTENSION_CHARACTERS = frozenset("\f^{}\\[~]|€")


def is_gsm_text(text: str) -> bool:
    return set(text) <= GSM_BASIC_CHARACTERS | GSM_EXTENSION_CHARACTERS


def count_sms_parts(text: str) -> int:
    """One character outside the GSM alphabet, such as "ł", makes the whole `text` UCS-2."""
    if is_gsm_text(text):
        unit_count = len(text) + sum(character in GSM_EXTENSION_CHARACTERS for character in text)
        single_part_capacity, concatenated_part_capacity = 160, 153
    else:
        unit_count = len(text.encode("utf-16-be")) // 2
        single_part_capacity, concatenated_part_capacity = 70, 67
    if unit_count <= single_part_capacity:
        return 1
    return math.ceil(unit_count / concatenated_part_capacity)


def is_sms_too_long(text: str) -> bool:
    return count_sms_parts(text) > MAX_SMS_PART_COUNT
