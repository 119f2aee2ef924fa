from enum import StrEnum


class Scenario(StrEnum):
    MIXED = "mixed"
    CLEAR = "clear"
    OVERCAST = "overcast"
    STORM = "storm"
    SMOKE = "smoke"
    CLOSURE = "closure"
    AURORA = "aurora"
    RATE_LIMITED = "429"
    TIMEOUT = "timeout"
    TRUNCATED = "truncated"
