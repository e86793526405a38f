"""Turns a game event into an alert: its audience, its text and its lifetime."""

from datetime import datetime, timedelta

from homestand.alerts.detection import GameEvent, GameEventKind
from homestand.alerts.models import Alert, AlertCategory, AlertText, AlertVariant
from homestand.alerts.vocabulary import (
    Matchup,
    Template,
    describe_scoring_play,
    format_half_inning,
    get_team_name,
)
from homestand.core.language import Language
from homestand.games.models import Game, Team
from homestand.games.provisional_results import CORRECTION_TIMEOUT
from homestand.league.codes import Half

IN_PLAY_LIFETIME = timedelta(minutes=10)
RESULT_LIFETIME = timedelta(hours=6)

RESULT_KINDS = (GameEventKind.END, GameEventKind.POSTPONEMENT, GameEventKind.SUSPENSION)
# The categories for the fans of both teams, most significant first.
SHARED_CATEGORIES: dict[GameEventKind, list[AlertCategory]] = {
    GameEventKind.START: [AlertCategory.GAME_START],
    GameEventKind.RESUMPTION: [AlertCategory.GAME_START],
    GameEventKind.RUN: [],
    GameEventKind.LEAD_CHANGE: [AlertCategory.LEAD_CHANGE],
    GameEventKind.END: [AlertCategory.GAME_END],
    GameEventKind.POSTPONEMENT: [AlertCategory.GAME_START],
    GameEventKind.SUSPENSION: [AlertCategory.GAME_END, AlertCategory.GAME_START],
}
TITLES = {
    GameEventKind.START: Template("Play ball!", "比賽開始！"),
    GameEventKind.RESUMPTION: Template("Play has resumed", "保留比賽繼續進行"),
    GameEventKind.RUN: Template("{team} score", "{team}得分"),
    GameEventKind.LEAD_CHANGE: Template("{team} take the lead", "{team}逆轉超前"),
    GameEventKind.END: Template("{team} win", "{team}獲勝"),
    GameEventKind.POSTPONEMENT: Template("Game postponed", "比賽延賽"),
    GameEventKind.SUSPENSION: Template("Game suspended", "比賽保留"),
}
TYING_RUN_TITLE = Template("{team} tie the game", "{team}追平比數")
TIED_GAME_TITLE = Template("The game ends in a tie", "雙方和局收場")
EXCLAMATION = Template("{title}!", "{title}！")
PLAY_BODY = Template("{inning}: {play}. {score}", "{inning} {play}，{score}")
FINAL_BODY = Template("Final: {score}", "終場 {score}")
RESCHEDULED_BODY = Template(
    "{summary}, moved to {date:%b} {date.day}", "{summary}，改至{date.month}月{date.day}日"
)


def build_game_alert(event: GameEvent, game: Game, matchup: Matchup, now: datetime) -> Alert:
    subject_team = _find_subject_team(event, game, matchup)
    variants = tuple(
        AlertVariant(
            category=category,
            favorite_team_id=team.id,
            texts={
                language: AlertText(
                    _build_title(event, category, subject_team, team, language),
                    _build_body(event, game, matchup, language),
                )
                for language in Language
            },
        )
        for team in (matchup.away, matchup.home)
        for category in _list_categories(event, is_own_team=team is subject_team)
    )
    due_at = now + CORRECTION_TIMEOUT if event.is_provisional else now
    return Alert(
        key=f"{game.id}:{event.key}",
        game_id=game.id,
        team_id=subject_team.id if subject_team else None,
        variants=variants,
        due_at=due_at,
        expires_at=due_at + (RESULT_LIFETIME if event.kind in RESULT_KINDS else IN_PLAY_LIFETIME),
    )


def _find_subject_team(event: GameEvent, game: Game, matchup: Matchup) -> Team | None:
    """Return the team that scored or won."""
    if event.play:
        return matchup.away if event.play.half is Half.TOP else matchup.home
    if event.kind is GameEventKind.END and game.winner_id:
        return matchup.away if game.winner_id == game.away_team_id else matchup.home
    return None


def _list_categories(event: GameEvent, *, is_own_team: bool) -> list[AlertCategory]:
    categories = SHARED_CATEGORIES[event.kind]
    if event.play is None:
        return categories
    return [*categories, AlertCategory.TEAM_SCORE if is_own_team else AlertCategory.OPPONENT_SCORE]


def _build_title(
    event: GameEvent,
    category: AlertCategory,
    subject_team: Team | None,
    favorite_team: Team,
    language: Language,
) -> str:
    # For a fan who has lead changes off, one is an ordinary run.
    is_run = category in (AlertCategory.TEAM_SCORE, AlertCategory.OPPONENT_SCORE)
    template = TITLES[GameEventKind.RUN if is_run else event.kind]
    if subject_team is None:
        return (TIED_GAME_TITLE if event.kind is GameEventKind.END else template).format(language)
    if event.play and event.play.away_score == event.play.home_score:
        template = TYING_RUN_TITLE
    title = template.format(language, team=get_team_name(subject_team, language))
    return EXCLAMATION.format(language, title=title) if subject_team is favorite_team else title


def _build_body(event: GameEvent, game: Game, matchup: Matchup, language: Language) -> str:
    if play := event.play:
        return PLAY_BODY.format(
            language,
            inning=format_half_inning(play.inning, play.half, language),
            play=describe_scoring_play(play, language),
            score=matchup.format_score(play, language),
        )
    score = matchup.format_score(game, language)
    if event.kind is GameEventKind.END:
        return FINAL_BODY.format(language, score=score)

    has_score = event.kind in (GameEventKind.SUSPENSION, GameEventKind.RESUMPTION)
    summary = score if has_score else matchup.format_pairing(language)
    has_new_date = event.kind in RESULT_KINDS and game.ended_at is None
    if has_new_date:
        return RESCHEDULED_BODY.format(language, summary=summary, date=game.date)
    return summary
