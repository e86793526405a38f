"""Builds the content of a live activity."""

from datetime import datetime, timedelta

from sqlmodel.ext.asyncio.session import AsyncSession

from homestand.alerts.schemas import LiveScore, LiveScoreSituation, LiveScoreTeam
from homestand.alerts.vocabulary import Template, format_half_inning, get_team_name, load_matchup
from homestand.core.clock import TAIPEI
from homestand.core.language import Language
from homestand.games.models import Game, Team
from homestand.games.provisional_results import is_awaiting_correction
from homestand.games.source import SourceState, load_source_reads
from homestand.games.transitions import PLAYED_STATUSES
from homestand.league.codes import GameStatus, Half
from homestand.league.parsers.game_log import OUTS_PER_INNING
from homestand.league.types import Situation

# iOS ends an activity after 8 hours, which must include the whole game.
MAX_TIME_BEFORE_START = timedelta(hours=3)

START_TIME = Template("Starts {time:%H:%M}", "{time:%H:%M} 開打")
DELAYED = Template("Delayed", "比賽暫停")
STATUSES = {
    GameStatus.LIVE: Template("Live", "比賽中"),
    GameStatus.FINAL: Template("Final", "終場"),
    GameStatus.POSTPONED: Template("Postponed", "延賽"),
    GameStatus.SUSPENDED: Template("Suspended", "保留比賽"),
    GameStatus.CANCELLED: Template("Cancelled", "取消"),
    # The game was moved while its activity was running.
    GameStatus.SCHEDULED: Template("Rescheduled", "已改期"),
}
STALE = Template("Score may be out of date", "比分可能不是最新")
PITCHER = Template("P {name}", "投 {name}")
BATTER = Template("AB {name}", "打 {name}")
SIDE_RETIRED = Template("Side retired", "攻守交換")
NO_OUTS_AND_RUNNERS = Template("No outs, {runners}", "無人出局，{runners}")
OUTS_AND_RUNNERS = Template("{outs} out, {runners}", "{outs} 出局，{runners}")
RUNNERS_BY_OCCUPIED_BASES = {
    (False, False, False): Template("bases empty", "壘上無人"),
    (True, False, False): Template("runner on first", "一壘有人"),
    (False, True, False): Template("runner on second", "二壘有人"),
    (False, False, True): Template("runner on third", "三壘有人"),
    (True, True, False): Template("runners on first and second", "一、二壘有人"),
    (True, False, True): Template("runners on first and third", "一、三壘有人"),
    (False, True, True): Template("runners on second and third", "二、三壘有人"),
    (True, True, True): Template("bases loaded", "滿壘"),
}


def is_game_followable(game: Game, now: datetime) -> bool:
    """Return whether the game is live, or about to start or resume."""
    if _is_shown_as_live(game, now):
        return True
    is_pending = game.status in (GameStatus.SCHEDULED, GameStatus.SUSPENDED) and not game.ended_at
    return is_pending and game.start_time - now <= MAX_TIME_BEFORE_START


async def load_live_score(
    session: AsyncSession, *, game: Game, language: Language, now: datetime
) -> LiveScore:
    matchup = await load_matchup(session, game=game)
    source = (await load_source_reads(session)).get_game_status(game.id, now)
    situation = game.situation if game.status is GameStatus.LIVE else None
    has_score = game.status in PLAYED_STATUSES

    def build_team(team: Team, score: int, batting_half: Half) -> LiveScoreTeam:
        return LiveScoreTeam(
            id=team.id,
            name=get_team_name(team, language),
            score=score if has_score else None,
            player_text=_describe_player(situation, batting_half, language) if situation else "",
        )

    return LiveScore(
        game_id=game.id,
        away=build_team(matchup.away, game.away_score, Half.TOP),
        home=build_team(matchup.home, game.home_score, Half.BOTTOM),
        situation=LiveScoreSituation.model_validate(situation) if situation else None,
        score_text=(
            matchup.format_score(game, language) if has_score else matchup.format_pairing(language)
        ),
        status_text=_describe_status(game, language, now),
        situation_text=_describe_situation(situation, language) if situation else "",
        stale_text=STALE.format(language),
        is_stale=game.status is GameStatus.LIVE and source.state is not SourceState.OK,
        is_over=not is_game_followable(game, now),
    )


def _is_shown_as_live(game: Game, now: datetime) -> bool:
    """An ended activity accepts no update, so a provisional result does not end it at once."""
    return game.status is GameStatus.LIVE or is_awaiting_correction(game, now)


def _describe_status(game: Game, language: Language, now: datetime) -> str:
    is_live = _is_shown_as_live(game, now)
    if game.is_delayed:
        return DELAYED.format(language)
    if is_live and game.situation:
        return format_half_inning(game.situation.inning, game.situation.half, language)
    if not is_live and is_game_followable(game, now):
        return START_TIME.format(language, time=game.start_time.astimezone(TAIPEI))
    return STATUSES[game.status].format(language)


def _describe_situation(situation: Situation, language: Language) -> str:
    if situation.outs == OUTS_PER_INNING:
        return SIDE_RETIRED.format(language)
    bases = situation.bases
    runners = RUNNERS_BY_OCCUPIED_BASES[bases.first, bases.second, bases.third]
    template = OUTS_AND_RUNNERS if situation.outs else NO_OUTS_AND_RUNNERS
    return template.format(language, outs=situation.outs, runners=runners.format(language))


def _describe_player(situation: Situation, batting_half: Half, language: Language) -> str:
    is_batting = situation.half is batting_half
    template, player = (BATTER, situation.batter) if is_batting else (PITCHER, situation.pitcher)
    return template.format(language, name=player.name) if player else ""
