"""The encoding and part count of an SMS, after GSM 03.38."""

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
        sizes = [2 if character in GSM_EXTENSION_CHARACTERS else 1 for character in text]
        single_part_capacity, concatenated_part_capacity = 160, 153
    else:
        sizes = [len(character.encode("utf-16-be")) // 2 for character in text]
        single_part_capacity, concatenated_part_capacity = 70, 67
    if sum(sizes) <= single_part_capacity:
        return 1
    part_sizes = [0]
    for size in sizes:  # A character of two units is never split between parts.
        if part_sizes[-1] + size > concatenated_part_capacity:
            part_sizes.append(0)
        part_sizes[-1] += size
    return len(part_sizes)


def is_sms_too_long(text: str) -> bool:
    return count_sms_parts(text) > MAX_SMS_PART_COUNT
