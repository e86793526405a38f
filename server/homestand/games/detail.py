"""Loads the resources of one game.

Clients poll `GameDetail` alone, and fetch another resource when its version there changes.
"""

import re
from dataclasses import dataclass

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from homestand.core.errors import ApiError, ErrorCode
from homestand.core.snapshots import Snapshot, build_snapshot
from homestand.games.detail_schemas import (
    CurrentBatter,
    CurrentPitcher,
    GameBoxScore,
    GameDetail,
    GameLog,
    GamePitchData,
    PlateAppearance,
    TeamBoxScore,
    TeamLineScore,
)
from homestand.games.lineups import load_lineups
from homestand.games.models import Game, StoredReport
from homestand.games.overviews import load_overviews
from homestand.games.plate_appearances import build_pitch_data, build_plate_appearances
from homestand.league.game_id import GAME_ID_PATTERN
from homestand.league.types import BattingLine, PitchingLine, Situation, TeamReport


@dataclass(frozen=True, slots=True)
class GameResources:
    detail: Snapshot
    log: Snapshot
    lineups: Snapshot
    box_score: Snapshot


async def load_game_resources(session: AsyncSession, *, game_id: str) -> GameResources:
    game, stored = await _get_game_with_report(session, game_id)
    away = stored.report.away if stored else TeamReport()
    home = stored.report.home if stored else TeamReport()
    plate_appearances = build_plate_appearances(stored.report.events) if stored else []
    earlier_half_innings, latest_half_inning = _split_latest_half_inning(plate_appearances)

    log = build_snapshot(GameLog(plate_appearances=earlier_half_innings))
    lineups = build_snapshot(
        await load_lineups(session, game=game, away=away.lineup, home=home.lineup)
    )
    box_score = build_snapshot(
        GameBoxScore(away=TeamBoxScore.model_validate(away), home=TeamBoxScore.model_validate(home))
    )
    [overview] = await load_overviews(session, dated_games=[(game, game.current_date)])
    detail = GameDetail(
        **dict(overview),
        updated_at=game.updated_at,
        attendance=game.attendance,
        away_line_score=TeamLineScore.model_validate(away),
        home_line_score=TeamLineScore.model_validate(home),
        pitcher=_build_current_pitcher(game.situation, away.pitching + home.pitching),
        batter=_build_current_batter(game.situation, away.batting + home.batting),
        plate_appearances=latest_half_inning,
        has_pitch_data=bool(stored and stored.tracking),
        log_version=log.version if earlier_half_innings else None,
        lineups_version=lineups.version if away.lineup or home.lineup else None,
        box_score_version=box_score.version if away.batting or home.batting else None,
    )
    return GameResources(build_snapshot(detail), log, lineups, box_score)


async def load_pitch_data(session: AsyncSession, *, game_id: str) -> Snapshot:
    _, stored = await _get_game_with_report(session, game_id)
    if stored is None or not stored.tracking:
        return build_snapshot(GamePitchData(plate_appearances=[]))
    return build_snapshot(build_pitch_data(stored.report.events, stored.tracking))


async def _get_game_with_report(
    session: AsyncSession, game_id: str
) -> tuple[Game, StoredReport | None]:
    """Read both rows in one statement, so that they come from the same update."""
    statement = select(Game, StoredReport).outerjoin(StoredReport).where(Game.id == game_id)
    is_valid_id = re.fullmatch(GAME_ID_PATTERN, game_id)
    row = (await session.exec(statement)).first() if is_valid_id else None
    if row is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"game_id={game_id} does not exist")
    return row


def _split_latest_half_inning(
    plate_appearances: list[PlateAppearance],
) -> tuple[list[PlateAppearance], list[PlateAppearance]]:
    half_innings = [(appearance.inning, appearance.half) for appearance in plate_appearances]
    start_index = half_innings.index(half_innings[-1]) if half_innings else 0
    return plate_appearances[:start_index], plate_appearances[start_index:]


def _build_current_pitcher(
    situation: Situation | None, lines: tuple[PitchingLine, ...]
) -> CurrentPitcher | None:
    if situation is None or situation.pitcher is None:
        return None
    line = next((line for line in lines if line.player.id == situation.pitcher.id), None)
    return CurrentPitcher(
        id=situation.pitcher.id,
        name=situation.pitcher.name,
        pitch_count=situation.pitcher_pitch_count,
        strikeouts=line.strikeouts if line else 0,
    )


def _build_current_batter(
    situation: Situation | None, lines: tuple[BattingLine, ...]
) -> CurrentBatter | None:
    if situation is None or situation.batter is None:
        return None
    line = next((line for line in lines if line.player.id == situation.batter.id), None)
    return CurrentBatter(
        id=situation.batter.id,
        name=situation.batter.name,
        batting_order=situation.batting_order,
        at_bats=line.at_bats if line else 0,
        hits=line.hits if line else 0,
    )
