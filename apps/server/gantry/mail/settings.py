from email.utils import parseaddr
from enum import StrEnum
from typing import Annotated, Self

from pydantic import AfterValidator, Field, SecretStr, model_validator

from gantry.settings import Settings


class SmtpSecurity(StrEnum):
    STARTTLS = "starttls"
    TLS = "tls"
    NONE = "none"


DEFAULT_SMTP_PORTS = {SmtpSecurity.STARTTLS: 587, SmtpSecurity.TLS: 465, SmtpSecurity.NONE: 25}


def validate_sender(value: str) -> str:
    if "@" not in parseaddr(value)[1]:
        raise ValueError(f"expected an address such as 'Gantry <gantry@example.org>', got {value!r}")
    return value


class MailSettings(Settings):
    smtp_host: str
    smtp_port: int | None = Field(default=None, ge=1, le=65535)
    smtp_security: SmtpSecurity = SmtpSecurity.STARTTLS
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    mail_from: Annotated[str, AfterValidator(validate_sender)]

    @model_validator(mode="after")
    def validate_credentials(self) -> Self:
        if (self.smtp_username is None) != (self.smtp_password is None):
            raise ValueError("expected both SMTP_USERNAME and SMTP_PASSWORD, or neither")
        return self
