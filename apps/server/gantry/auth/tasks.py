from sqlalchemy import delete

from gantry.auth.models import AuthSession
from gantry.core.database import Database
from gantry.core.time import get_current_time


async def purge_expired_auth_sessions(database: Database) -> None:
    async with database.begin_transaction() as connection:
        await connection.execute(delete(AuthSession).where(AuthSession.expires_at < get_current_time()))
