"""Builds `GameSummary` values, with the same three queries for any number of games."""

import datetime as dt
from collections.abc import Collection, Sequence
from dataclasses import dataclass

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from homestand.games.models import Game, GameDate, Team, ThemeDay, Venue
from homestand.games.schemas import (
    EarlierGameDate,
    GameSituation,
    GameSummary,
    LocalizedName,
    ScoringPlay,
    TeamSummary,
    VenueSummary,
)


@dataclass(frozen=True)
class GameReferences:
    """The teams, venues and theme days that a set of games refers to."""

    teams: dict[str, TeamSummary]
    venues: dict[str, VenueSummary]
    theme_titles: dict[tuple[dt.date, str], str]

    def get_theme_day(self, game: Game, game_date: GameDate) -> str | None:
        return self.theme_titles.get((game_date.date, game.home_team_id))


async def load_game_summaries(
    session: AsyncSession, *, game_ids: Collection[str]
) -> dict[str, GameSummary]:
    """Return the summaries by game id. An unknown id is left out."""
    games = (await session.exec(select(Game).where(col(Game.id).in_(game_ids)))).all()
    references = await load_references(session, games=games)
    return {game.id: build_summary(game, game.current_date, references) for game in games}


async def load_references(session: AsyncSession, *, games: Sequence[Game]) -> GameReferences:
    team_ids = {team_id for game in games for team_id in game.team_ids}
    game_dates = [game_date for game in games for game_date in game.all_dates]
    venue_ids = {game_date.venue_id for game_date in game_dates}
    dates = {game_date.date for game_date in game_dates}
    teams = await session.exec(select(Team).where(col(Team.id).in_(team_ids)).order_by(Team.id))
    venues = await session.exec(
        select(Venue)
        .where(col(Venue.id).in_(venue_ids))
        .order_by(col(Venue.latitude).desc().nulls_last(), Venue.id)
    )
    theme_days = await session.exec(select(ThemeDay).where(col(ThemeDay.date).in_(dates)))
    return GameReferences(
        teams={team.id: build_team_summary(team) for team in teams},
        venues={venue.id: build_venue_summary(venue) for venue in venues},
        theme_titles={(day.date, day.team_id): day.title for day in theme_days},
    )


def build_summary(game: Game, game_date: GameDate, references: GameReferences) -> GameSummary:
    """Describe `game` on `game_date`, which is one of `game.all_dates`."""
    scoring_play = game.last_scoring_play
    return GameSummary(
        id=game.id,
        season=game.season,
        kind=game.kind,
        number=game.number,
        date=game_date.date,
        start_time=game_date.start_time,
        ended_at=game_date.ended_at,
        status=game_date.status,
        is_delayed=game.is_delayed,
        venue=references.venues[game_date.venue_id],
        theme_day=references.get_theme_day(game, game_date),
        earlier_dates=[
            EarlierGameDate(
                date=earlier_date.date,
                start_time=earlier_date.start_time,
                status=earlier_date.status,
                venue=references.venues[earlier_date.venue_id],
                theme_day=references.get_theme_day(game, earlier_date),
            )
            for earlier_date in game.earlier_dates
        ],
        away_team=references.teams[game.away_team_id],
        home_team=references.teams[game.home_team_id],
        away_score=game.away_score,
        home_score=game.home_score,
        situation=GameSituation.model_validate(game.situation) if game.situation else None,
        last_scoring_play=ScoringPlay.model_validate(scoring_play) if scoring_play else None,
    )


def build_team_summary(team: Team) -> TeamSummary:
    return TeamSummary(
        id=team.id,
        name=LocalizedName(en=team.name_en, zh=team.name_zh),
        short_name=LocalizedName(en=team.short_name_en, zh=team.short_name_zh),
    )


def build_venue_summary(venue: Venue) -> VenueSummary:
    return VenueSummary(
        id=venue.id,
        name=LocalizedName(en=venue.name_en, zh=venue.name_zh),
        short_name=LocalizedName(en=venue.short_name_en, zh=venue.short_name_zh),
        has_coordinates=venue.latitude is not None,
    )
