from tests.support.database import reload_row


async def test_grant_moderator_accepts_an_email_as_typed(database, author, run_command):
    await run_command("grant-moderator", f" {author.email.upper()}")

    assert (await reload_row(database, author)).role == "moderator"


async def test_revoke_moderator_removes_the_role(database, moderator, run_command):
    await run_command("revoke-moderator", moderator.email)

    assert (await reload_row(database, moderator)).role == "fan"


async def test_grant_moderator_names_an_unknown_email(run_command):
    result = await run_command("grant-moderator", "nobody@example.com")

    assert result.exit_code == 1
    assert "no account has email=nobody@example.com" in result.output
