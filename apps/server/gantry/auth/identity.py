"""Reads a user from the login service's claims."""

import uuid
from collections.abc import Mapping
from dataclasses import dataclass
from typing import Any

from gantry.auth.permissions import Profile
from gantry.core.limits import MAX_NAME_LENGTH

NAME_CLAIMS = ("name", "preferred_username", "email", "sub")


@dataclass(frozen=True, slots=True)
class Identity:
    id: str
    subject: str
    display_name: str
    email: str | None
    profile: Profile | None


def resolve_profile(claim_value: object, mapping: Mapping[str, Profile]) -> Profile | None:
    """Maps a string or a list of groups to the first matching member of `Profile`."""
    values = claim_value if isinstance(claim_value, list) else [claim_value]
    profiles = {mapping.get(value) for value in values if isinstance(value, str)}
    return next((profile for profile in Profile if profile in profiles), None)


def find_text_claim(claims: Mapping[str, Any], *names: str) -> str | None:
    values = (claims.get(name) for name in names)
    return next((value[:MAX_NAME_LENGTH] for value in values if isinstance(value, str) and value.strip()), None)


def read_identity(claims: Mapping[str, Any], *, profile_claim: str, mapping: Mapping[str, Profile]) -> Identity:
    # A sub claim is unique only within its issuer, and may hold characters that a path cannot.
    user_id = str(uuid.uuid5(uuid.NAMESPACE_URL, f"{claims['iss']}#{claims['sub']}"))
    return Identity(
        id=user_id,
        subject=claims["sub"][:MAX_NAME_LENGTH],
        display_name=find_text_claim(claims, *NAME_CLAIMS) or user_id,
        email=find_text_claim(claims, "email"),
        profile=resolve_profile(claims.get(profile_claim), mapping),
    )
