import asyncio
from datetime import timedelta

import jwt
import pytest

from gantry.core.time import get_current_time
from tests.support.problems import get_problem


@pytest.fixture
def post_refresh(anonymous):
    return lambda refresh_token: anonymous.post("/auth/refresh", json={"refreshToken": refresh_token})


async def test_refresh_gives_a_working_access_token(agent, post_refresh, create_client):
    tokens = (await post_refresh(agent.refresh_token)).json()

    assert (await create_client(tokens["accessToken"]).get("/me")).json()["id"] == agent.user_id


async def test_refresh_rotates_the_refresh_token(agent, post_refresh):
    assert (await post_refresh(agent.refresh_token)).json()["refreshToken"] != agent.refresh_token


async def test_refresh_works_again_after_its_response_is_lost(agent, post_refresh):
    await post_refresh(agent.refresh_token)

    retry = await post_refresh(agent.refresh_token)

    assert (await post_refresh(retry.json()["refreshToken"])).status_code == 200


async def test_overlapping_refreshes_all_succeed(agent, post_refresh):
    responses = await asyncio.gather(*(post_refresh(agent.refresh_token) for _ in range(4)))

    assert [response.status_code for response in responses] == [200] * 4


async def test_reuse_after_the_successor_was_used_revokes_the_auth_session(agent, post_refresh):
    second = (await post_refresh(agent.refresh_token)).json()
    third = (await post_refresh(second["refreshToken"])).json()

    reuse = await post_refresh(agent.refresh_token)

    assert get_problem(reuse) == (401, "token_invalid")
    assert get_problem(await post_refresh(third["refreshToken"])) == (401, "token_invalid")
    assert get_problem(await agent.get("/me")) == (401, "token_invalid")


async def test_access_token_in_use_expires_after_15_minutes(agent, time_machine):
    await agent.get("/me")

    time_machine.move_to(get_current_time() + timedelta(minutes=15, seconds=1))

    assert get_problem(await agent.get("/me")) == (401, "token_expired")


async def test_refreshing_does_not_extend_the_auth_session_past_7_days(agent, post_refresh, time_machine):
    time_machine.move_to(get_current_time() + timedelta(days=6))
    tokens = (await post_refresh(agent.refresh_token)).json()

    time_machine.shift(timedelta(days=1, seconds=1))

    assert get_problem(await post_refresh(tokens["refreshToken"])) == (401, "token_expired")


async def test_refresh_token_is_not_an_access_token(agent, create_client):
    assert get_problem(await create_client(agent.refresh_token).get("/me")) == (401, "token_invalid")


async def test_access_token_is_not_a_refresh_token(agent, post_refresh):
    assert get_problem(await post_refresh(agent.access_token)) == (401, "token_invalid")


async def test_token_signed_with_another_secret_is_refused(agent, create_client):
    claims = jwt.decode(agent.access_token, options={"verify_signature": False})

    response = await create_client(jwt.encode(claims, "x" * 32)).get("/me")

    assert get_problem(response) == (401, "token_invalid")


async def test_sign_out_revokes_both_tokens(agent, post_refresh):
    await agent.delete("/auth/session")

    assert get_problem(await agent.get("/me")) == (401, "token_invalid")
    assert get_problem(await post_refresh(agent.refresh_token)) == (401, "token_invalid")


async def test_sign_out_leaves_the_users_other_device_signed_in(agent, sign_in):
    other_device = await sign_in("fieldAgent", user_id=agent.user_id)

    await agent.delete("/auth/session")

    assert (await other_device.get("/me")).status_code == 200
