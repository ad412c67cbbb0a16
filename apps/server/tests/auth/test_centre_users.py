import pytest

from tests.support.problems import get_problem


async def test_centre_lists_users_who_have_signed_in(sign_in, centre):
    await sign_in(None, display_name="Noor Haddad", email="noor@example.org")

    [user] = (await centre.get("/centre/users")).json()["items"]

    assert (user["displayName"], user["email"], user["profile"]) == ("Noor Haddad", "noor@example.org", None)


async def test_deactivation_revokes_the_users_auth_sessions(agent, centre):
    response = await centre.patch(f"/centre/users/{agent.user_id}", json={"active": False})

    assert response.json()["active"] is False
    assert get_problem(await agent.get("/events")) == (401, "token_invalid")


async def test_deactivation_leaves_other_users_signed_in(agent, supervisor, centre):
    await centre.patch(f"/centre/users/{agent.user_id}", json={"active": False})

    assert (await supervisor.get("/me")).status_code == 200


async def test_reactivated_user_can_sign_in_again(agent, centre, sign_in):
    await centre.patch(f"/centre/users/{agent.user_id}", json={"active": False})

    await centre.patch(f"/centre/users/{agent.user_id}", json={"active": True})

    assert (await (await sign_in("fieldAgent", user_id=agent.user_id)).get("/me")).status_code == 200


async def test_unknown_user_is_404(centre):
    assert get_problem(await centre.patch("/centre/users/nobody", json={"active": False})) == (404, "not_found")


@pytest.mark.parametrize("settings_overrides", [{"centre_api_key": f"{'a' * 32}, {'b' * 32}"}])
@pytest.mark.parametrize(("key", "expected_status"), [("a" * 32, 200), ("b" * 32, 200), ("c" * 32, 401)])
async def test_each_configured_centre_key_is_valid(create_client, key, expected_status):
    assert (await create_client(key).get("/centre/users")).status_code == expected_status
