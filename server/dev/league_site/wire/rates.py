"""Rate statistics, calculated from a season's stat line."""

from dev.league_site.baseball.box_score import Stat, StatLine


def _divide(numerator: int, denominator: int) -> float:
    return numerator / denominator if denominator else 0


def calculate_batting_average(line: StatLine) -> float:
    return _divide(line[Stat.HITS], line[Stat.AT_BATS])


def calculate_on_base_percentage(line: StatLine) -> float:
    on_base_count = line[Stat.HITS] + line[Stat.WALKS] + line[Stat.HIT_BY_PITCH]
    return _divide(on_base_count, line[Stat.PLATE_APPEARANCES] - line[Stat.SACRIFICE_BUNTS])


def calculate_slugging_percentage(line: StatLine) -> float:
    return _divide(line[Stat.TOTAL_BASES], line[Stat.AT_BATS])


def calculate_era(line: StatLine) -> float:
    return _divide(line[Stat.EARNED_RUNS] * 27, line[Stat.OUTS])


def calculate_whip(line: StatLine) -> float:
    return _divide((line[Stat.HITS] + line[Stat.WALKS]) * 3, line[Stat.OUTS])


def count_fielding_chances(line: StatLine) -> int:
    return line[Stat.OUTS] + line[Stat.ASSISTS] + line[Stat.ERRORS]


def calculate_fielding_percentage(line: StatLine) -> float:
    return _divide(line[Stat.OUTS] + line[Stat.ASSISTS], count_fielding_chances(line))
