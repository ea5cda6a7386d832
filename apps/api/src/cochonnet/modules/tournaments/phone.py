import phonenumbers
from phonenumbers import NumberParseException, PhoneNumberFormat, ValidationResult


def normalize_phone(text: str, country_code: str | None) -> str | None:
    """Return `text` in E.164 form, or None if it is no phone number.

    A number without a `+` prefix is read as a national number of `country_code`. A number of
    the right length is accepted even if its range is unknown, because regulators assign ranges
    ahead of the library's metadata. A leftover trunk prefix means that a digit is missing.
    """
    try:
        number = phonenumbers.parse(text, country_code)
    except NumberParseException:
        return None
    has_full_length = (
        phonenumbers.is_possible_number_with_reason(number) == ValidationResult.IS_POSSIBLE
        and not number.italian_leading_zero
    )
    if not (has_full_length or phonenumbers.is_valid_number(number)):
        return None
    return phonenumbers.format_number(number, PhoneNumberFormat.E164)
