"""Who is calling, and whether they may. Every route that is not public depends on one of these classes."""

import hmac
from collections.abc import Callable, Coroutine
from dataclasses import dataclass
from datetime import datetime
from typing import Any

from fastapi import APIRouter, Depends, Request, Response
from fastapi.openapi.models import HTTPBearer
from fastapi.routing import APIRoute
from fastapi.security.base import SecurityBase
from fastapi.security.utils import get_authorization_scheme_param
from sqlalchemy import Row, bindparam, select

from gantry.auth.models import AuthSession, User
from gantry.auth.permissions import Permission, Profile, get_permissions
from gantry.auth.tokens import decode_access_token
from gantry.core.dependencies import get_database, get_settings
from gantry.core.errors import ApiError, ErrorCode
from gantry.core.routing import create_router
from gantry.core.sync import READ_CLOCK, Clock
from gantry.core.time import convert_from_microseconds
from gantry.crisis.models import Crisis

# One query gives everything that a request needs before its own data, so a poll that finds no change costs only this.
READ_ACCESS = (
    select(
        User.id,
        User.display_name,
        User.profile,
        User.active,
        select(Crisis.id).where(Crisis.open_marker == 1).scalar_subquery().label("open_crisis_id"),
        READ_CLOCK.scalar_subquery().label("clock_microseconds"),
    )
    .join_from(AuthSession, User)
    .where(AuthSession.id == bindparam("auth_session_id"), AuthSession.revoked_at.is_(None))
)


@dataclass(frozen=True, slots=True)
class Principal:
    """An active user with a profile, as of this request."""

    user_id: str
    display_name: str
    profile: Profile
    permissions: frozenset[Permission]
    open_crisis_id: str | None

    def can_read_crisis(self, crisis_id: str | None) -> bool:
        """Staff can read every crisis, and an external user only the open one."""
        return self.profile is not Profile.EXTERNAL or (crisis_id is not None and crisis_id == self.open_crisis_id)


@dataclass(frozen=True, slots=True)
class Reader:
    principal: Principal
    clock_value: datetime


def get_bearer_token(request: Request) -> str:
    scheme, token = get_authorization_scheme_param(request.headers.get("authorization"))
    if scheme.lower() != "bearer" or not token:
        raise ApiError(ErrorCode.TOKEN_INVALID, "The Authorization header must hold a bearer token.")
    return token


class AccessTokenScheme(SecurityBase):
    model = HTTPBearer(bearerFormat="JWT", description="An `accessToken` from `POST /auth/session`.")
    scheme_name = "accessToken"


class RequireAuthSession(AccessTokenScheme):
    """Accepts any unexpired access token, also of an account without a profile. Gives its auth session's id."""

    async def __call__(self, request: Request) -> str:
        secret = (await get_settings(request)).token_secret.get_secret_value()
        return decode_access_token(get_bearer_token(request), secret).auth_session_id


require_auth_session = RequireAuthSession()


async def read_access(request: Request, clock: Clock | None) -> Row[Any]:
    values = {"auth_session_id": await require_auth_session(request), "clock": clock}
    async with (await get_database(request)).open_reader() as connection:
        access = (await connection.execute(READ_ACCESS, values)).first()
    if access is None:
        raise ApiError(ErrorCode.TOKEN_INVALID, "The token's auth session has been revoked.")
    request.state.user_id = access.id
    return access


def authorize_access(access: Row[Any], permission: Permission | None) -> Principal:
    if not access.active:
        raise ApiError(ErrorCode.ACCOUNT_INACTIVE, f"User {access.id} has been deactivated.")
    if access.profile is None:
        raise ApiError(ErrorCode.NO_PROFILE, f"User {access.id} has no profile.")
    permissions = get_permissions(access.profile, is_crisis_open=access.open_crisis_id is not None)
    if permission is not None and permission not in permissions:
        raise ApiError(ErrorCode.PERMISSION_DENIED, f"Profile {access.profile} lacks permission {permission}.")
    return Principal(access.id, access.display_name, access.profile, permissions, access.open_crisis_id)


class RequireProfile(AccessTokenScheme):
    """Accepts every active user with a profile, for routes that decide by the record."""

    async def __call__(self, request: Request) -> Principal:
        return authorize_access(await read_access(request, None), None)


class RequirePermission(AccessTokenScheme):
    def __init__(self, permission: Permission) -> None:
        self.permission = permission

    async def __call__(self, request: Request) -> Principal:
        return authorize_access(await read_access(request, None), self.permission)


class RequireReader(AccessTokenScheme):
    """As `RequirePermission`, and reads `clock` in the same query."""

    def __init__(self, permission: Permission, clock: Clock) -> None:
        self.permission = permission
        self.clock = clock

    async def __call__(self, request: Request) -> Reader:
        access = await read_access(request, self.clock)
        return Reader(authorize_access(access, self.permission), convert_from_microseconds(access.clock_microseconds))


class RequireCentreKey(SecurityBase):
    model = HTTPBearer(description="One of the keys in the server's `CENTRE_API_KEY` setting.")
    scheme_name = "centreKey"

    async def __call__(self, request: Request) -> None:
        token = get_bearer_token(request).encode()
        keys = (await get_settings(request)).centre_api_key
        if not any(hmac.compare_digest(token, key.get_secret_value().encode()) for key in keys):
            raise ApiError(ErrorCode.TOKEN_INVALID, "The bearer token is not a centre API key.")


require_centre_key = RequireCentreKey()


class CentreRoute(APIRoute):
    """Checks the key first: FastAPI would parse a body of up to 20 MB before it runs any dependency."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()

        async def handle_centre_request(request: Request) -> Response:
            await require_centre_key(request)
            return await handle_request(request)

        return handle_centre_request


def create_centre_router() -> APIRouter:
    """Creates a router under `/centre` whose every route requires the centre's key."""
    return create_router(
        "centre", prefix="/centre", route_class=CentreRoute, dependencies=[Depends(require_centre_key)]
    )
