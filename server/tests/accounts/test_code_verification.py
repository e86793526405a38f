import asyncio
from collections import Counter

import pytest

from homestand.accounts.models import SignInCode
from tests.support.database import select_rows
from tests.support.sign_in import EMAIL
from tests.support.users import create_user


async def test_first_sign_in_creates_the_account(auth):
    result = await auth.sign_in()

    assert result["is_new_user"]
    assert (await auth.get_profile(result["access_token"])).json()["email"] == EMAIL


async def test_later_sign_in_returns_the_existing_account(auth, database):
    user = await create_user(database, email=EMAIL)

    result = await auth.sign_in()

    assert (result["user"]["id"], result["is_new_user"]) == (str(user.id), False)


@pytest.mark.parametrize(("language", "expected_prefix"), [("en", "Fan "), ("zh", "球迷 ")])
async def test_new_account_gets_a_default_name_in_its_language(auth, language, expected_prefix):
    response = await auth.verify_code(await auth.obtain_code(), language=language)

    assert response.json()["user"]["display_name"].startswith(expected_prefix)


async def test_pasted_email_and_code_sign_in_to_the_normalized_address(auth):
    code = await auth.obtain_code(" An@Example.COM\n")

    response = await auth.verify_code(f" {code[:3]} {code[3:]} ", "ａｎ＠ｅｘａｍｐｌｅ．ｃｏｍ")

    assert response.json()["user"]["email"] == EMAIL


async def test_incorrect_code_reports_the_remaining_attempts(auth):
    responses = await auth.submit_incorrect_codes(await auth.obtain_code(), count=4)

    details = [response.json()["details"] for response in responses]
    assert [detail["remaining_attempts"] for detail in details] == [4, 3, 2, 1]


async def test_fifth_attempt_is_accepted(auth):
    code = await auth.obtain_code()
    await auth.submit_incorrect_codes(code, count=4)

    assert (await auth.verify_code(code)).status_code == 200


async def test_sixth_attempt_is_refused_even_when_correct(auth):
    code = await auth.obtain_code()
    await auth.submit_incorrect_codes(code, count=5)

    assert (await auth.verify_code(code)).json()["code"] == "code_attempts_exhausted"


async def test_concurrent_attempts_are_limited_to_five(auth, database):
    code = await auth.obtain_code()

    results = await asyncio.gather(*(auth.submit_incorrect_codes(code) for _ in range(12)))

    error_codes = Counter(response.json()["code"] for [response] in results)
    assert error_codes == {"code_incorrect": 4, "code_attempts_exhausted": 8}
    assert (await select_rows(database, SignInCode))[0].attempt_count == 5


async def test_code_is_single_use(auth):
    code = await auth.obtain_code()
    await auth.verify_code(code)

    assert (await auth.verify_code(code)).json()["code"] == "code_expired"


async def test_concurrent_uses_of_one_code_sign_in_once(auth):
    code = await auth.obtain_code()

    responses = await asyncio.gather(*(auth.verify_code(code) for _ in range(4)))

    assert sorted(response.status_code for response in responses) == [200, 400, 400, 400]


@pytest.mark.parametrize(("age_seconds", "expected_error"), [(599, None), (600, "code_expired")])
async def test_code_expires_after_ten_minutes(auth, clock, age_seconds, expected_error):
    code = await auth.obtain_code()
    clock.advance(seconds=age_seconds)

    assert (await auth.verify_code(code)).json().get("code") == expected_error


async def test_code_does_not_sign_in_another_email(auth):
    code = await auth.obtain_code()

    assert (await auth.verify_code(code, "bo@example.com")).json()["code"] == "code_expired"


@pytest.mark.parametrize("code", ["", "12345", "1234567", "12345a", "١٢٣٤٥٦"])
async def test_malformed_code_is_refused_with_its_field(auth, code):
    assert (await auth.verify_code(code)).json()["details"] == {"field": "body.code"}
