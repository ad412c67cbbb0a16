import pytest

from gantry.mail.settings import MailSettings
from gantry.mail.tasks import send_due_mail
from tests.support.environment import build_settings
from tests.support.mail_server import build_mail_environment, run_mail_server


@pytest.fixture
def mail_server():
    with run_mail_server() as server:
        yield server


@pytest.fixture
def run_sweep(database, database_url, media_directory, mail_server):
    async def send_mail_through(server=mail_server, **overrides):
        values = {name.lower(): value for name, value in build_mail_environment(server).items()} | overrides
        await send_due_mail(database, build_settings(database_url, media_directory, MailSettings, **values))

    return send_mail_through


@pytest.fixture
async def on_call(sign_in):
    return await sign_in("onCall", email="on-call@authority.test")
