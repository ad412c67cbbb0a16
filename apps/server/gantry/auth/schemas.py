from pydantic import Field, StrictBool

from gantry.auth.permissions import Permission, Profile
from gantry.core.schemas import RequestModel, ResponseModel, Timestamp

PRINTABLE_ASCII = r"^[ -~]+$"


class SessionCreate(RequestModel):
    code: str = Field(min_length=1, max_length=4096, pattern=PRINTABLE_ASCII, description="The authorization code.")
    code_verifier: str = Field(
        min_length=43, max_length=128, pattern=PRINTABLE_ASCII, description="The PKCE verifier (RFC 7636)."
    )
    redirect_uri: str = Field(min_length=1, max_length=2048, pattern=PRINTABLE_ASCII)
    nonce: str = Field(min_length=16, max_length=255, description="The nonce of the authorization request.")


class SessionRefresh(RequestModel):
    refresh_token: str = Field(min_length=1, max_length=4096)


class Tokens(ResponseModel):
    access_token: str
    refresh_token: str
    expires_in: int = Field(description="The access token's lifetime in seconds.")


class Me(ResponseModel):
    id: str
    display_name: str
    profile: Profile
    active: bool
    permissions: list[Permission] = Field(description="Those in effect now: a crisis changes an external user's.")


class User(ResponseModel):
    id: str
    subject: str = Field(description="The account's `sub` claim at the login service.")
    display_name: str
    email: str | None
    profile: Profile | None
    active: bool
    signed_in_at: Timestamp
    updated_at: Timestamp


class UserUpdate(RequestModel):
    active: StrictBool
