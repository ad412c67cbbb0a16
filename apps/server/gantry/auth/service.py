import uuid
from dataclasses import asdict

from sqlalchemy import ColumnElement, insert, select, update
from sqlalchemy.dialects import mysql
from sqlalchemy.ext.asyncio import AsyncConnection

from gantry.auth import schemas
from gantry.auth.identity import Identity
from gantry.auth.models import AuthSession, User
from gantry.auth.tokens import AUTH_SESSION_LIFETIME, decode_refresh_token, issue_tokens
from gantry.core.database import Database
from gantry.core.errors import ApiError, ErrorCode
from gantry.core.pagination import ListParameters, ListQuery
from gantry.core.schemas import Page
from gantry.core.sync import Clock, advance_clock, lock_clocks, read_clock
from gantry.core.time import get_current_time

USER_LIST = ListQuery(select(User.__table__))


async def start_auth_session(database: Database, *, identity: Identity, secret: str) -> schemas.Tokens:
    """Stores the user as the login service describes them now. A deactivated user stays deactivated."""
    now = get_current_time()
    auth_session_id, expires_at = str(uuid.uuid4()), now + AUTH_SESSION_LIFETIME
    async with database.begin_transaction() as connection:
        [updated_at] = await advance_clock(connection, Clock.USERS)
        user = asdict(identity) | {"signed_in_at": now, "updated_at": updated_at}
        await connection.execute(mysql.insert(User).values(**user, active=True).on_duplicate_key_update(user))
        await connection.execute(
            insert(AuthSession).values(
                id=auth_session_id, user_id=identity.id, used_generation=0, expires_at=expires_at
            )
        )
    return issue_tokens(auth_session_id=auth_session_id, generation=0, session_expires_at=expires_at, secret=secret)


async def refresh_auth_session(database: Database, *, refresh_token: str, secret: str) -> schemas.Tokens:
    """Issues the next generation of tokens.

    A refresh token stays valid until its successor is used, so a lost response can be retried. Its use after that
    means that two parties hold the auth session, which is then revoked.
    """
    claims = decode_refresh_token(refresh_token, secret)
    is_this_session = AuthSession.id == claims.auth_session_id
    async with database.begin_transaction() as connection:
        result = await connection.execute(
            update(AuthSession)
            .where(is_this_session, AuthSession.revoked_at.is_(None), AuthSession.used_generation <= claims.generation)
            .values(used_generation=claims.generation)
        )
    if result.rowcount == 0:
        await revoke_auth_session(database, auth_session_id=claims.auth_session_id)
        raise ApiError(ErrorCode.TOKEN_INVALID, "The refresh token has been replaced or revoked.")
    return issue_tokens(
        auth_session_id=claims.auth_session_id,
        generation=claims.generation + 1,
        session_expires_at=claims.expires_at,
        secret=secret,
    )


async def mark_sessions_revoked(connection: AsyncConnection, condition: ColumnElement[bool]) -> int:
    """Returns the number of auth sessions revoked. The caller holds the users clock, and advances it."""
    statement = update(AuthSession).where(condition, AuthSession.revoked_at.is_(None))
    return (await connection.execute(statement.values(revoked_at=get_current_time()))).rowcount


async def revoke_auth_session(database: Database, *, auth_session_id: str) -> None:
    async with database.begin_transaction() as connection:
        await lock_clocks(connection, Clock.USERS)
        revoked_count = await mark_sessions_revoked(connection, AuthSession.id == auth_session_id)
        await advance_clock(connection, Clock.USERS, revoked_count)


async def list_users(database: Database, *, parameters: ListParameters) -> Page[schemas.User]:
    async with database.open_reader() as connection:
        page = await USER_LIST.fetch_page(connection, parameters, await read_clock(connection, Clock.USERS))
    return page.build_page(schemas.User)


async def set_user_active(database: Database, *, user_id: str, active: bool) -> schemas.User:
    async with database.begin_transaction() as connection:
        await lock_clocks(connection, Clock.USERS)
        row = (await connection.execute(select(User.__table__).where(User.id == user_id))).first()
        if row is None:
            raise ApiError(ErrorCode.NOT_FOUND, f"No user has id {user_id!r}.")
        user = schemas.User.model_validate(row)
        if user.active == active:
            return user
        [updated_at] = await advance_clock(connection, Clock.USERS)
        changes = {"active": active, "updated_at": updated_at}
        await connection.execute(update(User).where(User.id == user_id).values(changes))
        if not active:
            await mark_sessions_revoked(connection, AuthSession.user_id == user_id)
    return user.model_copy(update=changes)
