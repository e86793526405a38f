"""Builds `GameOverview` values: a summary with the teams' records and the named players."""

from collections.abc import Sequence

from sqlmodel import col, select, tuple_
from sqlmodel.ext.asyncio.session import AsyncSession

from homestand.games.models import Game, GameDate, Player
from homestand.games.schemas import GameOverview, PlayerSummary, TeamRecord
from homestand.games.summaries import build_summary, load_references
from homestand.league.codes import GameStatus


async def load_overviews(
    session: AsyncSession, *, dated_games: Sequence[tuple[Game, GameDate]]
) -> list[GameOverview]:
    if not dated_games:
        return []
    games = [game for game, _ in dated_games]
    references = await load_references(session, games=games)
    players = await _load_named_players(session, games)
    final_games = await _load_final_games(session, games)
    return [
        GameOverview(
            **dict(build_summary(game, game_date, references)),
            rescheduled_date=None if game_date.date == game.date else game.date,
            away_record=_count_record(game.away_team_id, game, final_games),
            home_record=_count_record(game.home_team_id, game, final_games),
            away_starter=players.get(game.away_starter_id),
            home_starter=players.get(game.home_starter_id),
            winning_pitcher=players.get(game.winning_pitcher_id),
            losing_pitcher=players.get(game.losing_pitcher_id),
            saving_pitcher=players.get(game.saving_pitcher_id),
            mvp=players.get(game.mvp_id),
        )
        for game, game_date in dated_games
    ]


async def _load_named_players(
    session: AsyncSession, games: Sequence[Game]
) -> dict[str | None, PlayerSummary]:
    player_ids = {
        player_id
        for game in games
        for player_id in (
            game.away_starter_id,
            game.home_starter_id,
            game.winning_pitcher_id,
            game.losing_pitcher_id,
            game.saving_pitcher_id,
            game.mvp_id,
        )
    }
    players = await session.exec(
        select(Player).where(col(Player.id).in_(player_ids), Player.name != "")
    )
    return {player.id: PlayerSummary.model_validate(player) for player in players}


async def _load_final_games(session: AsyncSession, games: Sequence[Game]) -> Sequence[Game]:
    competitions = {(game.season, game.kind) for game in games}
    statement = select(Game).where(
        tuple_(col(Game.season), col(Game.kind)).in_(competitions), Game.status == GameStatus.FINAL
    )
    return (await session.exec(statement)).all()


def _count_record(team_id: str, game: Game, final_games: Sequence[Game]) -> TeamRecord:
    winner_ids = [
        other.winner_id
        for other in final_games
        if team_id in other.team_ids
        and (other.season, other.kind, other.season_half)
        == (game.season, game.kind, game.season_half)
        and other.start_time <= game.start_time
    ]
    wins, ties = winner_ids.count(team_id), winner_ids.count(None)
    return TeamRecord(wins=wins, losses=len(winner_ids) - wins - ties, ties=ties)
