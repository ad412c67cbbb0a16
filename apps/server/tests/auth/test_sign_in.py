import pytest

from tests.support.login_service import SESSION_REQUEST, generate_key
from tests.support.problems import get_problem

pytestmark = pytest.mark.usefixtures("login_service")


@pytest.fixture
def post_session(anonymous):
    return lambda **fields: anonymous.post("/auth/session", json=SESSION_REQUEST | fields)


@pytest.fixture
def sign_in_and_get_me(post_session, create_client):
    async def get_me():
        tokens = (await post_session()).raise_for_status().json()
        return await create_client(tokens["accessToken"]).get("/me")

    return get_me


async def test_sign_in_gives_the_name_and_profile_of_the_claims(sign_in_and_get_me):
    me = (await sign_in_and_get_me()).json()

    assert (me["displayName"], me["profile"], me["active"]) == ("Sam Rivera", "fieldAgent", True)


async def test_access_token_lasts_15_minutes(post_session):
    assert (await post_session()).json()["expiresIn"] == 900


async def test_code_is_redeemed_with_its_verifier_and_redirect_uri(post_session, login_service):
    await post_session()

    assert login_service.token_requests == [
        {
            "grant_type": "authorization_code",
            "code": "authorization-code",
            "code_verifier": "v" * 43,
            "redirect_uri": "org.gantry.app:/sign-in",
            "client_id": "gantry",
            "authorization": None,
        }
    ]


@pytest.mark.parametrize("settings_overrides", [{"oidc_client_secret": "secret"}])
async def test_client_secret_is_sent_as_basic_authentication(post_session, login_service):
    await post_session()

    assert login_service.token_requests[0]["authorization"] == "Basic Z2FudHJ5OnNlY3JldA=="


async def test_account_without_a_profile_gets_tokens_and_403_from_me(sign_in_and_get_me, login_service):
    del login_service.claims["groups"]

    assert get_problem(await sign_in_and_get_me()) == (403, "no_profile")


async def test_profile_comes_from_user_info_when_the_id_token_lacks_it(sign_in_and_get_me, login_service):
    del login_service.claims["groups"]
    login_service.user_info["groups"] = "onCall"

    assert (await sign_in_and_get_me()).json()["profile"] == "onCall"


async def test_user_info_of_another_account_is_refused(post_session, login_service):
    del login_service.claims["groups"]
    login_service.user_info = {"sub": "account-2", "groups": "supervisor"}

    assert get_problem(await post_session()) == (401, "token_invalid")


@pytest.mark.parametrize("settings_overrides", [{"oidc_profile_mapping": {"tcc-leads": "supervisor"}}])
async def test_configured_mapping_turns_a_group_into_a_profile(sign_in_and_get_me, login_service):
    login_service.claims["groups"] = ["all-staff", "tcc-leads"]

    assert (await sign_in_and_get_me()).json()["profile"] == "supervisor"


async def test_new_sign_in_changes_the_profile_of_earlier_sessions(post_session, create_client, login_service):
    first_device = create_client((await post_session()).json()["accessToken"])
    login_service.claims["groups"] = "maintainer"

    await post_session()

    assert (await first_device.get("/me")).json()["profile"] == "maintainer"


async def test_sign_in_does_not_reactivate_a_deactivated_user(sign_in_and_get_me, centre):
    user_id = (await sign_in_and_get_me()).json()["id"]
    await centre.patch(f"/centre/users/{user_id}", json={"active": False})

    assert get_problem(await sign_in_and_get_me()) == (403, "account_inactive")


@pytest.mark.parametrize(
    "claims",
    [{"nonce": "another-nonce"}, {"aud": "another-client"}, {"azp": "another-client"}, {"iss": "another"}, {"exp": 1}],
    ids=lambda claims: next(iter(claims)),
)
async def test_id_token_with_a_wrong_claim_is_refused(post_session, login_service, claims):
    login_service.claims |= claims

    assert get_problem(await post_session()) == (401, "token_invalid")


async def test_id_token_signed_by_an_unpublished_key_is_refused(post_session, login_service):
    login_service.signing_key = generate_key("unpublished")

    assert get_problem(await post_session()) == (401, "token_invalid")


async def test_unsigned_id_token_is_refused(post_session, login_service):
    login_service.signing_key, login_service.algorithm = None, "none"

    assert get_problem(await post_session()) == (401, "token_invalid")


async def test_code_that_the_login_service_refuses_is_401(post_session, login_service):
    login_service.token_error = "invalid_grant"

    assert get_problem(await post_session()) == (401, "token_invalid")


async def test_empty_nonce_is_refused(post_session):
    assert get_problem(await post_session(nonce="")) == (422, "validation_failed")


async def test_validation_error_does_not_repeat_a_secret(post_session):
    response = await post_session(codeVerifier="too-short")

    assert response.json()["detail"] == "body.codeVerifier: String should have at least 43 characters"
