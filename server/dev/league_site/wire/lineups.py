"""The rows of `FirstSnoJson`: one for each period that a player spends at a position."""

from dev.league_site.baseball.plays import OPPONENTS, Outcome, Side
from dev.league_site.baseball.rosters import Lineup, Player, Position
from dev.league_site.season.simulated_game import Snapshot
from dev.league_site.wire.fields import POSITION_CODES, Row, format_identity, format_side
from dev.league_site.wire.live_log import number_events
from dev.league_site.wire.narration import POSITION_NAMES

STARTER_EVENT_NUMBER = "0000000000"
PITCHER_SLOT = 0
# The real site also labels a pinch hitter "DH".
PINCH_HITTER_FIELDS = {
    "DefendStation": "",
    "DefendStationCode": "DH",
    "CodeName": "",
    "PinchHitterRunner": "代打",
}


def _format_position(position: Position) -> Row:
    return {
        "DefendStation": str(position.value),
        "DefendStationCode": POSITION_CODES[position],
        "CodeName": POSITION_NAMES[position],
        "PinchHitterRunner": "",
    }


def build_lineup_rows(snapshot: Snapshot, lineups: dict[Side, Lineup]) -> list[Row]:
    clubs = snapshot.scheduled.clubs
    pitcher_fields = _format_position(Position.PITCHER)
    rows: list[Row] = []
    current_rows: dict[tuple[Side, int], Row] = {}

    def add_period(event_number: str, side: Side, slot: int, player: Player, fields: Row) -> None:
        if (side, slot) in current_rows:
            current_rows[side, slot]["MainEventNoE"] = event_number
        current_rows[side, slot] = {
            **format_identity(snapshot.scheduled),
            "TeamNo": clubs[side].code,
            "VisitingHomeType": format_side(side),
            "Acnt": player.id,
            "CHName": player.name,
            "UniformNo": player.uniform_number,
            "Lineup": slot,
            "MainEventNoS": event_number,
            "MainEventNoE": "",
            **fields,
        }
        rows.append(current_rows[side, slot])

    for side, lineup in lineups.items():
        add_period(STARTER_EVENT_NUMBER, side, PITCHER_SLOT, lineup.starter, pitcher_fields)
        for index, batter in enumerate(lineup.batters):
            fields = _format_position(lineup.positions[index])
            add_period(STARTER_EVENT_NUMBER, side, index + 1, batter, fields)

    for number, event in number_events(snapshot.plays).items():
        situation = event.situation
        offense, defense = situation.side, OPPONENTS[situation.side]
        if event.outcome is Outcome.PITCHING_CHANGE:
            add_period(number, defense, PITCHER_SLOT, situation.pitcher, pitcher_fields)
        elif event.outcome is Outcome.PINCH_HITTER:
            add_period(number, offense, situation.slot, situation.batter, PINCH_HITTER_FIELDS)
        elif event.outcome is Outcome.POSITION_CHANGE and event.replaced_player:
            slot = lineups[defense].positions.index(event.position) + 1
            fields = _format_position(event.position)
            add_period(number, defense, slot, event.replaced_player, fields)
    return rows
