from enum import StrEnum


class Language(StrEnum):
    ENGLISH = "en"
    TRADITIONAL_CHINESE = "zh"
