import gzip
import json

import pytest
from typer.testing import CliRunner

from homestand.cli import cli
from tests.league.builders import (
    build_log,
    build_main_game_body,
    build_pitch_row,
    build_stats_game_body,
    build_trackman,
)


def inspect_paths(*paths):
    """Return the exit code and the decoded output lines."""
    result = CliRunner().invoke(cli, ["inspect-game", *map(str, paths)], catch_exceptions=False)
    return result.exit_code, [json.loads(line) for line in result.stdout.splitlines()]


@pytest.fixture
def inspect_bodies(tmp_path):
    def inspect(*bodies):
        paths = [tmp_path / f"game-{index}.json" for index in range(len(bodies))]
        for path, body in zip(paths, bodies, strict=True):
            path.write_bytes(body)
        return inspect_paths(*paths)

    return inspect


def test_line_describes_the_state_after_the_last_play(inspect_bodies):
    log = build_log(
        build_pitch_row("揮棒落空。 打者出局-三振出局。 1人出局。", InningSeq=7, HomeScore=5),
        build_pitch_row(
            "擊出中外野高飛球，二壘安打。", InningSeq=7, HomeScore=5, Trackman=build_trackman()
        ),
    )

    _, [line] = inspect_bodies(build_stats_game_body(log=log))

    assert line == {
        "id": "2026-A-1",
        "status": "live",
        "away_score": 0,
        "home_score": 5,
        "inning": 7,
        "half": "top",
        "outs": 1,
        "bases": {"first": False, "second": True, "third": False},
        "pitch_count": 2,
        "tracked_pitch_count": 1,
    }


def test_responses_of_both_sites_are_recognized(inspect_bodies):
    exit_code, lines = inspect_bodies(build_main_game_body(GameSno=2), build_stats_game_body())

    assert (exit_code, [line["id"] for line in lines]) == (0, ["2026-A-2", "2026-A-1"])


def test_game_that_has_not_started_has_no_inning(inspect_bodies):
    _, [line] = inspect_bodies(build_main_game_body(GameStatus=1))

    assert (line["inning"], line["half"]) == (None, None)


@pytest.mark.parametrize("encoding", ["utf-8-sig", "utf-16"])
def test_file_with_a_byte_order_mark_gives_the_same_line(inspect_bodies, encoding):
    body = build_main_game_body()

    assert inspect_bodies(body.decode().encode(encoding)) == inspect_bodies(body)


def test_doubly_gzipped_file_gives_the_same_line(inspect_bodies):
    body = build_stats_game_body()

    assert inspect_bodies(gzip.compress(gzip.compress(body))) == inspect_bodies(body)


def test_error_line_names_the_file_and_the_field(inspect_bodies):
    _, [line] = inspect_bodies(build_main_game_body(GameStatus=9))

    assert "game-0.json: CurtGameDetailJson.GameStatus" in line["error"]


def test_invalid_file_does_not_stop_later_files(inspect_bodies):
    exit_code, lines = inspect_bodies(b"<html></html>", build_main_game_body())

    assert (exit_code, ["error" in line for line in lines]) == (1, [True, False])


def test_missing_file_is_an_error_line(tmp_path):
    _, [line] = inspect_paths(tmp_path / "missing.json")

    assert "No such file" in line["error"]


def test_log_without_its_response_is_an_error_line(inspect_bodies):
    _, [line] = inspect_bodies(json.dumps(build_log(build_pitch_row())).encode())

    assert line["error"].endswith("body: Input should be an object")
