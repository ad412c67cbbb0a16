"""Gantry's own access and refresh tokens: JWTs that name an auth session, signed with TOKEN_SECRET."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from typing import Any

import jwt

from gantry.auth.schemas import Tokens
from gantry.core.errors import ApiError, ErrorCode
from gantry.core.time import get_current_time

ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
AUTH_SESSION_LIFETIME = timedelta(days=7)
ALGORITHM = "HS256"
ACCESS_AUDIENCE = "gantry:access"
REFRESH_AUDIENCE = "gantry:refresh"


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


def decode_claims(token: str, secret: str, audience: str) -> dict[str, Any]:
    try:
        return jwt.decode(token, secret, algorithms=[ALGORITHM], audience=audience, options={"require": ["exp"]})
    except jwt.ExpiredSignatureError as error:
        raise ApiError(ErrorCode.TOKEN_EXPIRED, "The token has expired.") from error
    except (jwt.InvalidTokenError, UnicodeEncodeError) as error:
        raise ApiError(ErrorCode.TOKEN_INVALID, f"The token is not a valid {audience} token.") from error


def decode_access_token(token: str, secret: str) -> AccessClaims:
    claims = decode_claims(token, secret, ACCESS_AUDIENCE)
    return AccessClaims(claims["sid"], datetime.fromtimestamp(claims["exp"], UTC))


def decode_refresh_token(token: str, secret: str) -> RefreshClaims:
    claims = decode_claims(token, secret, REFRESH_AUDIENCE)
    return RefreshClaims(claims["sid"], claims["gen"], datetime.fromtimestamp(claims["exp"], UTC))
