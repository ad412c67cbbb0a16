import pytest

from gantry.auth.identity import read_identity, resolve_profile
from gantry.auth.permissions import Profile

MAPPING = {"leads": Profile.SUPERVISOR, "patrol": Profile.FIELD_AGENT, "partners": Profile.EXTERNAL}


def read_claims(**claims):
    return read_identity({"iss": "https://login.invalid", "sub": "a/1"} | claims, profile_claim="groups", mapping={})


@pytest.mark.parametrize(
    ("claim_value", "expected"),
    [
        ("patrol", Profile.FIELD_AGENT),
        (["canteen", "patrol"], Profile.FIELD_AGENT),
        (["partners", "patrol", "leads"], Profile.SUPERVISOR),
        ("supervisor", None),
        ([], None),
        (None, None),
        ([{"name": "leads"}], None),
    ],
)
def test_claim_value_resolves_to_its_highest_mapped_profile(claim_value, expected):
    assert resolve_profile(claim_value, MAPPING) is expected


def test_display_name_falls_back_to_the_username():
    assert read_claims(name=" ", preferred_username="srivera").display_name == "srivera"


def test_same_subject_at_another_issuer_is_another_user():
    assert read_claims().id != read_claims(iss="https://other.invalid").id
