from datetime import timedelta

from sqlalchemy import select

from gantry.auth.models import AuthSession
from gantry.auth.tasks import purge_expired_auth_sessions
from gantry.core.time import get_current_time


async def test_purge_removes_only_expired_auth_sessions(sign_in, database, time_machine):
    await sign_in("onCall", user_id="expired")
    time_machine.move_to(get_current_time() + timedelta(days=7, minutes=1))
    await sign_in("onCall", user_id="current")

    await purge_expired_auth_sessions(database)

    async with database.open_reader() as connection:
        assert (await connection.scalars(select(AuthSession.user_id))).all() == ["current"]
