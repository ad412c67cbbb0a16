import httpx2
import pytest
import structlog

from gantry.app import create_app, lifespan
from gantry.auth.identity import Identity
from gantry.auth.permissions import Profile
from gantry.auth.service import start_auth_session
from gantry.core.migrations import migrate_database
from tests.support.databases import create_empty_database, reset_tables
from tests.support.environment import CENTRE_API_KEY, TOKEN_SECRET, build_settings
from tests.support.factories import create_id
from tests.support.login_service import FakeLoginService
from tests.support.servers import serve_on_loopback


def pytest_configure():
    # The default renderer takes seconds to format a traceback.
    structlog.configure(processors=[structlog.processors.format_exc_info, structlog.processors.JSONRenderer()])


@pytest.fixture(scope="session")
def database_url():
    with create_empty_database() as url:
        migrate_database(url)
        yield url


@pytest.fixture
def media_directory(tmp_path):
    directory = tmp_path / "media"
    directory.mkdir()
    return directory


@pytest.fixture
def settings_overrides():
    """A module overrides or parametrizes this fixture to change the app's settings."""
    return {}


@pytest.fixture
def settings(database_url, media_directory, settings_overrides):
    return build_settings(**{"database_url": database_url, "media_directory": media_directory} | settings_overrides)


@pytest.fixture(scope="session")
def shared_app(database_url, tmp_path_factory):
    """Building the routes is slow, so tests share them. All of an app's state comes from its lifespan."""
    return create_app(build_settings(database_url, tmp_path_factory.mktemp("media")))


@pytest.fixture
async def app(shared_app, settings):
    """The running app, on empty tables."""
    shared_app.state.settings = settings
    async with lifespan(shared_app):
        await reset_tables(shared_app.state.database)
        yield shared_app


@pytest.fixture
def database(app):
    return app.state.database


@pytest.fixture
async def server_url(app):
    """The app's address on a real port, for WebSockets."""
    async with serve_on_loopback(app) as url:
        yield url


@pytest.fixture
async def login_service(settings):
    """A running provider, which the app's settings name as their issuer."""
    service = FakeLoginService()
    async with serve_on_loopback(service) as url:
        service.issuer = settings.oidc_issuer = url
        yield service


@pytest.fixture
def create_client(app):
    def create_client_with_token(token=None):
        headers = {"Authorization": f"Bearer {token}"} if token else {}
        return httpx2.AsyncClient(transport=httpx2.ASGITransport(app), base_url="http://gantry.test", headers=headers)

    return create_client_with_token


@pytest.fixture
def anonymous(create_client):
    return create_client()


@pytest.fixture
def centre(create_client):
    return create_client(CENTRE_API_KEY)


@pytest.fixture
def sign_in(database, create_client):
    """`await sign_in("supervisor")` returns a client that also has `user_id`, `access_token` and `refresh_token`."""

    async def sign_in_user(profile, *, user_id=None, display_name="Alex Morgan", email=None):
        user_id = user_id or create_id()
        identity = Identity(user_id, user_id, display_name, email, profile and Profile(profile))
        tokens = await start_auth_session(database, identity=identity, secret=TOKEN_SECRET)
        client = create_client(tokens.access_token)
        client.user_id, client.access_token, client.refresh_token = user_id, tokens.access_token, tokens.refresh_token
        return client

    return sign_in_user


@pytest.fixture
async def agent(sign_in):
    return await sign_in("fieldAgent", display_name="Sam Rivera")


@pytest.fixture
async def supervisor(sign_in):
    return await sign_in("supervisor", display_name="Dana Whitfield")
