"""Entry fee amounts and their cap in each currency."""

import re
from decimal import Decimal

DEFAULT_FEE_CAP = 500

# About 500 EUR, for the currencies in which 500 units are worth much less.
CURRENCIES_BY_FEE_CAP = {
    2_000: "AED BYN GEL ILS LYD MYR PEN PGK PLN QAR RON SAR TMT TND WST XCD XCG",
    5_000: "BOB BRL CNY DKK GHS GTQ HKD MAD MOP NAD NOK SBD SCR SEK TJS TTD",
    20_000: "BWP CZK ERN HNL LSL MDL MRU MUR MVR MXN NIO SLE SRD SZL THB TRY TWD UAH UYU ZAR ZMW ZWG",
    60_000: "AFN ALL BDT BTN CUP CVE DOP EGP ETB GMD INR KGS MKD MZN NPR PHP RSD RUB VUV XPF",
    100_000: "DJF DZD GYD HTG ISK JMD JPY KES LRD YER",
    350_000: "AMD AOA CLP CRC HUF KMF KZT LKR PKR SDG SOS VES XAF XOF",
    1_000_000: "ARS IQD KPW KRW MWK NGN RWF",
    2_500_000: "BIF CDF COP KHR MGA MMK MNT SSP TZS UGX",
    15_000_000: "GNF IDR LAK PYG SYP UZS VND",
    50_000_000: "IRR LBP",
}
FEE_CAP_BY_CURRENCY = {
    currency: cap for cap, currencies in CURRENCIES_BY_FEE_CAP.items() for currency in currencies.split()
}

# A separator before exactly three digits groups thousands; before one or two, it is the decimal mark.
AMOUNT_PATTERN = re.compile(
    r"(?P<units>[1-9][0-9]{0,2}(?:[\s.,'][0-9]{3}){1,3}|[0-9]{1,12})(?:[.,](?P<cents>[0-9]{1,2}))?"
)


def get_fee_cap(currency: str) -> int:
    return FEE_CAP_BY_CURRENCY.get(currency, DEFAULT_FEE_CAP)


def parse_amount(text: str) -> Decimal | None:
    """Parse an amount such as `7,50`, `7.5` or `1 000`; return None for anything else."""
    match = AMOUNT_PATTERN.fullmatch(text.strip())
    if match is None:
        return None
    units = re.sub(r"\D", "", match["units"])
    return Decimal(f"{units}.{match['cents'] or 0}")
