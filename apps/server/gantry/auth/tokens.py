"""Gantry's own access and refresh tokens: JWTs that name an auth session, signed with TOKEN_SECRET."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from functools import lru_cache
from typing import Any

import jwt

from gantry.auth.schemas import Tokens
from gantry.core.errors import ApiError, ErrorCode
from gantry.core.time import format_timestamp, get_current_time

ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
AUTH_SESSION_LIFETIME = timedelta(days=7)
ALGORITHM = "HS256"
ACCESS_AUDIENCE = "gantry:access"
REFRESH_AUDIENCE = "gantry:refresh"
VERIFIED_TOKEN_CACHE_SIZE = 4096


@dataclass(frozen=True, slots=True)
class AccessClaims:
    auth_session_id: str
    expires_at: datetime


@dataclass(frozen=True, slots=True)
class RefreshClaims:
    auth_session_id: str
    generation: int
    expires_at: datetime


def issue_tokens(*, auth_session_id: str, generation: int, session_expires_at: datetime, secret: str) -> Tokens:
    now = get_current_time()
    access_expires_at = min(now + ACCESS_TOKEN_LIFETIME, session_expires_at)
    access_claims = {"aud": ACCESS_AUDIENCE, "sid": auth_session_id, "exp": access_expires_at}
    refresh_claims = {"aud": REFRESH_AUDIENCE, "sid": auth_session_id, "exp": session_expires_at, "gen": generation}
    return Tokens(
        access_token=jwt.encode(access_claims, secret, ALGORITHM),
        refresh_token=jwt.encode(refresh_claims, secret, ALGORITHM),
        expires_in=int((access_expires_at - now).total_seconds()),
    )


# A phone sends the same token for 15 minutes, and decoding it is a tenth of a poll's cost. Expiry is checked apart.
@lru_cache(maxsize=VERIFIED_TOKEN_CACHE_SIZE)
def verify_token(token: str, secret: str, audience: str) -> dict[str, Any]:
    try:
        return jwt.decode(token, secret, algorithms=[ALGORITHM], audience=audience, options={"verify_exp": False})
    except (jwt.InvalidTokenError, UnicodeEncodeError) as error:
        raise ApiError(ErrorCode.TOKEN_INVALID, f"The token is not a valid {audience} token.") from error


def check_expiry(claims: dict[str, Any]) -> datetime:
    """Returns the expiry time, or raises `token_expired` if it has passed."""
    expires_at = datetime.fromtimestamp(claims["exp"], UTC)
    if expires_at <= get_current_time():
        raise ApiError(ErrorCode.TOKEN_EXPIRED, f"The token expired at {format_timestamp(expires_at)}.")
    return expires_at


def decode_access_token(token: str, secret: str) -> AccessClaims:
    claims = verify_token(token, secret, ACCESS_AUDIENCE)
    return AccessClaims(claims["sid"], check_expiry(claims))


def decode_refresh_token(token: str, secret: str) -> RefreshClaims:
    claims = verify_token(token, secret, REFRESH_AUDIENCE)
    return RefreshClaims(claims["sid"], claims["gen"], check_expiry(claims))
