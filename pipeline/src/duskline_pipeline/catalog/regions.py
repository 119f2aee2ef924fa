"""Postal abbreviations of states and provinces, mapped to GeoNames division codes."""

REGION_CODE_BY_ABBREVIATION = {
    ("AU", "ACT"): "AU.01",
    ("AU", "NSW"): "AU.02",
    ("AU", "NT"): "AU.03",
    ("AU", "QLD"): "AU.04",
    ("AU", "SA"): "AU.05",
    ("AU", "TAS"): "AU.06",
    ("AU", "VIC"): "AU.07",
    ("AU", "WA"): "AU.08",
    ("CA", "AB"): "CA.01",
    ("CA", "BC"): "CA.02",
    ("CA", "MB"): "CA.03",
    ("CA", "NB"): "CA.04",
    ("CA", "NL"): "CA.05",
    ("CA", "NS"): "CA.07",
    ("CA", "ON"): "CA.08",
    ("CA", "PE"): "CA.09",
    ("CA", "QC"): "CA.10",
    ("CA", "SK"): "CA.11",
    ("CA", "YT"): "CA.12",
    ("CA", "NT"): "CA.13",
    ("CA", "NU"): "CA.14",
}


def get_region_code(country_code: str, abbreviation: str | None) -> str | None:
    if abbreviation is None:
        return None
    if country_code == "US":
        return f"US.{abbreviation}"
    return REGION_CODE_BY_ABBREVIATION.get((country_code, abbreviation))


def list_abbreviations(region_code: str) -> list[str]:
    if region_code.startswith("US."):
        return [region_code.removeprefix("US.")]
    return [name for (_, name), code in REGION_CODE_BY_ABBREVIATION.items() if code == region_code]
