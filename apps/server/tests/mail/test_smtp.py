import pytest

from gantry.mail.settings import MailSettings
from tests.support.environment import build_settings
from tests.support.mail_server import create_tls_context, run_mail_server
from tests.support.records import open_crisis


@pytest.fixture
async def queued_mail(on_call, supervisor):
    await open_crisis(supervisor)


@pytest.fixture
def trusted_file(tmp_path, monkeypatch):
    path = tmp_path / "trusted.pem"
    monkeypatch.setenv("SSL_CERT_FILE", str(path))
    return path


def test_default_security_is_starttls(database_url, media_directory):
    settings = build_settings(database_url, media_directory, MailSettings, smtp_host="mail.test", mail_from="a@b.test")

    assert settings.smtp_security == "starttls"


@pytest.mark.parametrize("security", ["starttls", "tls"])
async def test_mail_is_sent_to_a_server_with_a_trusted_certificate(queued_mail, run_sweep, trusted_file, security):
    with run_mail_server(security, create_tls_context(trusted_file)) as server:
        await run_sweep(server, smtp_username="gantry", smtp_password="test-password")

    assert (server.logins, server.list_recipients()) == ([("gantry", "test-password")], ["on-call@authority.test"])


@pytest.mark.parametrize("security", ["starttls", "tls"])
async def test_untrusted_certificate_gets_no_password_or_mail(queued_mail, run_sweep, tmp_path, security):
    with run_mail_server(security, create_tls_context(tmp_path / "untrusted.pem")) as server:
        await run_sweep(server, smtp_username="gantry", smtp_password="test-password")

    assert (server.logins, server.messages) == ([], [])


async def test_certificate_of_another_host_gets_no_mail(queued_mail, run_sweep, trusted_file):
    with run_mail_server("starttls", create_tls_context(trusted_file, address="127.0.0.2")) as server:
        await run_sweep(server)

    assert server.messages == []


async def test_server_without_starttls_gets_no_mail(queued_mail, run_sweep, mail_server):
    await run_sweep(smtp_security="starttls")

    assert mail_server.messages == []
