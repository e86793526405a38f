import pytest

from homestand.ads.models import Sponsor
from tests.support.database import select_rows

DEFAULT_OPTIONS = {
    "--name": "外野便當",
    "--headline": "憑票根第二個半價",
    "--link-url": "https://example.com/bento",
}


def build_add_arguments(overrides=None):
    options = DEFAULT_OPTIONS | (overrides or {})
    return ["add", *(f"{name}={value}" for name, value in options.items())]


async def test_list_prints_added_sponsor(run_command):
    await run_command("sponsors", *build_add_arguments({"--last-date": "2026-10-31"}))

    result = await run_command("sponsors", "list")

    assert result.stdout.strip().split("\t")[1:] == [*DEFAULT_OPTIONS.values(), "2026-10-31"]


@pytest.mark.parametrize(
    ("option", "value"),
    [
        ("--link-url", "http://example.com"),
        ("--link-url", "homestand://account"),
        ("--link-url", "example.com"),
        ("--name", "  "),
        ("--headline", "長" * 61),
        ("--last-date", "31/10/2026"),
    ],
)
async def test_add_rejects_invalid_option(database, option, run_command, value):
    result = await run_command("sponsors", *build_add_arguments({option: value}))

    assert f"Invalid value for {option}" in result.stderr
    assert await select_rows(database, Sponsor) == []


async def test_remove_deletes_sponsor(database, run_command):
    sponsor_id = (await run_command("sponsors", *build_add_arguments())).stdout.split("\t")[0]

    await run_command("sponsors", "remove", sponsor_id)

    assert await select_rows(database, Sponsor) == []


async def test_remove_reports_unknown_id(run_command):
    result = await run_command("sponsors", "remove", "404")

    assert result.exit_code == 1
    assert "sponsor_id=404 does not exist" in result.output
