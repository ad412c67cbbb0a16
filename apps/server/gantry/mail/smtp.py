"""Delivery to the centre's mail server."""

import re
import smtplib
import ssl
from collections.abc import Iterator
from contextlib import contextmanager
from email.errors import MessageError
from email.headerregistry import Address
from email.message import EmailMessage
from email.policy import SMTP
from email.utils import format_datetime, make_msgid, parseaddr

from gantry.core.time import get_current_time
from gantry.mail.content import MailContent
from gantry.mail.settings import DEFAULT_SMTP_PORTS, MailSettings, SmtpSecurity

SMTP_TIMEOUT_SECONDS = 20
SEVEN_BIT_POLICY = SMTP.clone(cte_type="7bit")


class MailRefusedError(Exception):
    """One mail was not accepted. Other mail can still be sent."""

    def __init__(self, reason: str, *, is_permanent: bool) -> None:
        super().__init__(reason)
        self.is_permanent = is_permanent


@contextmanager
def connect_smtp(settings: MailSettings) -> Iterator[smtplib.SMTP]:
    """Raises `OSError`, the base of SMTP and TLS errors, if the connection, the certificate or the login fails."""
    host, port = settings.smtp_host, settings.smtp_port or DEFAULT_SMTP_PORTS[settings.smtp_security]
    # Without a context, smtplib accepts any certificate.
    context = ssl.create_default_context()
    with (
        smtplib.SMTP_SSL(host, port, timeout=SMTP_TIMEOUT_SECONDS, context=context)
        if settings.smtp_security is SmtpSecurity.TLS
        else smtplib.SMTP(host, port, timeout=SMTP_TIMEOUT_SECONDS)
    ) as client:
        if settings.smtp_security is SmtpSecurity.STARTTLS:
            client.starttls(context=context)
        if settings.smtp_username and settings.smtp_password:
            client.login(settings.smtp_username, settings.smtp_password.get_secret_value())
        yield client


def format_subject(subject: str) -> str:
    # The email package would decode a "=?...?=" in the text as an encoded word, line breaks included.
    return re.sub(r"[\s\x00-\x1f\x7f-\x9f]+", " ", subject).replace("=?", "= ?").strip()


def build_message(content: MailContent, *, sender: str, recipient: Address) -> EmailMessage:
    message = EmailMessage(policy=SEVEN_BIT_POLICY)
    message["From"] = sender
    message["To"] = recipient
    message["Subject"] = format_subject(content.subject)
    message["Date"] = format_datetime(get_current_time())
    message["Message-ID"] = make_msgid(domain=parseaddr(sender)[1].rpartition("@")[2])
    message["Auto-Submitted"] = "auto-generated"
    message.set_content(content.text)
    message.add_alternative(content.html, subtype="html")
    if content.report:
        message.add_attachment(content.report.html, subtype="html", filename=content.report.file_name)
    return message


def is_address_rejected(code: int, reply: bytes) -> bool:
    """A 530 or a 5.7.x status ("Relay access denied") is a fault of the settings, which an operator can correct."""
    return code >= 500 and code != 530 and not reply.startswith(b"5.7.")


def send_mail(client: smtplib.SMTP, content: MailContent, *, sender: str, recipient: str) -> None:
    """Raises `MailRefusedError` if this recipient or this mail is refused, and `OSError` if the server has failed."""
    try:
        address = Address(addr_spec=recipient)
    except (ValueError, IndexError, MessageError) as error:
        raise MailRefusedError(f"{recipient!r} is not a valid address.", is_permanent=True) from error
    try:
        client.send_message(build_message(content, sender=sender, recipient=address))
    except smtplib.SMTPNotSupportedError as error:
        raise MailRefusedError(str(error), is_permanent=True) from error
    except smtplib.SMTPRecipientsRefused as error:
        [(code, reply)] = error.recipients.values()
        raise MailRefusedError(f"{code} {reply!r}", is_permanent=is_address_rejected(code, reply)) from error
    except smtplib.SMTPResponseException as error:
        # A refused sender is a fault of the settings, so its mail is kept, unless a 552 says that it is too large.
        is_about_content = isinstance(error, smtplib.SMTPDataError) or error.smtp_code == 552
        is_permanent = is_about_content and error.smtp_code >= 500
        if not (is_permanent and content.fallback):
            raise MailRefusedError(f"{error.smtp_code} {error.smtp_error!r}", is_permanent=is_permanent) from error
        send_mail(client, content.fallback, sender=sender, recipient=recipient)
