"""The client of the authority's OpenID Connect provider."""

import ssl
from collections.abc import Iterator
from contextlib import contextmanager
from functools import cache
from typing import Annotated, Any

import httpx2
import jwt
import structlog
from authlib.integrations.base_client import OAuthError
from authlib.integrations.httpx_client import AsyncOAuth2Client
from fastapi import Depends, Request
from pydantic import BaseModel

from gantry.auth.schemas import SessionCreate
from gantry.core.errors import ApiError, ErrorCode
from gantry.settings import Settings

REQUEST_TIMEOUT_SECONDS = 5
CLOCK_LEEWAY_SECONDS = 60
# Symmetric algorithms are excluded: their key would be the client secret, or a public key misused as one.
ID_TOKEN_ALGORITHMS = ["RS256", "RS384", "RS512", "PS256", "PS384", "PS512", "ES256", "ES384", "ES512", "EdDSA"]

Claims = dict[str, Any]

logger = structlog.get_logger()


class ProviderMetadata(BaseModel):
    issuer: str
    authorization_endpoint: str
    token_endpoint: str
    jwks_uri: str
    userinfo_endpoint: str | None = None


@contextmanager
def translate_login_errors() -> Iterator[None]:
    try:
        yield
    except (OAuthError, jwt.InvalidTokenError) as error:
        logger.warning("sign_in_refused", error=str(error))
        raise ApiError(ErrorCode.TOKEN_INVALID, f"The sign-in was refused: {error}") from error
    # A ValueError means a response that is not the expected JSON, such as a proxy's error page.
    except (httpx2.HTTPError, jwt.PyJWKSetError, ValueError) as error:
        logger.error("service_unavailable", service="login", error=repr(error))
        raise ApiError(ErrorCode.SERVICE_UNAVAILABLE, "The login service is unavailable.") from error


@cache
def load_ssl_context() -> ssl.SSLContext:
    """Loading the trusted certificates blocks, so a process does it once."""
    return httpx2.create_ssl_context()


def find_signing_key(id_token: str, key_set: jwt.PyJWKSet) -> jwt.PyJWK:
    key_id = jwt.get_unverified_header(id_token).get("kid")
    for key in key_set.keys:
        if key.public_key_use != "enc" and key_id in (None, key.key_id):
            return key
    raise jwt.InvalidTokenError(f"the login service publishes no key with kid {key_id!r}")


class LoginService:
    def __init__(self, settings: Settings) -> None:
        self.settings = settings
        self.metadata: ProviderMetadata | None = None
        self.ssl_context = load_ssl_context()

    def create_client(self) -> AsyncOAuth2Client:
        secret = self.settings.oidc_client_secret
        return AsyncOAuth2Client(
            self.settings.oidc_client_id,
            secret.get_secret_value() if secret else None,
            timeout=REQUEST_TIMEOUT_SECONDS,
            verify=self.ssl_context,
        )

    async def fetch_json(self, url: str, headers: dict[str, str] | None = None) -> Claims:
        async with httpx2.AsyncClient(timeout=REQUEST_TIMEOUT_SECONDS, verify=self.ssl_context) as client:
            document: Claims = (await client.get(url, headers=headers)).raise_for_status().json()
        return document

    async def load_metadata(self) -> ProviderMetadata:
        """Discovers the provider on first use, so that the server can start while the provider is down."""
        if self.metadata is None:
            issuer = self.settings.oidc_issuer.rstrip("/")
            with translate_login_errors():
                document = await self.fetch_json(f"{issuer}/.well-known/openid-configuration")
                metadata = ProviderMetadata.model_validate(document)
                if metadata.issuer.rstrip("/") != issuer:
                    raise ValueError(f"OIDC_ISSUER is {issuer!r}, and the provider reports {metadata.issuer!r}")
            self.metadata = metadata
        return self.metadata

    async def exchange_code(self, request: SessionCreate) -> Claims:
        """Redeems an authorization code. Returns the verified ID token's claims, completed from UserInfo."""
        metadata = await self.load_metadata()
        with translate_login_errors():
            async with self.create_client() as client:
                token = await client.fetch_token(
                    metadata.token_endpoint,
                    grant_type="authorization_code",
                    code=request.code,
                    code_verifier=request.code_verifier,
                    redirect_uri=request.redirect_uri,
                )
            claims = await self.verify_id_token(token.get("id_token", ""), request.nonce, metadata)
            has_every_claim = {self.settings.oidc_profile_claim, "name", "email"} <= claims.keys()
            if has_every_claim or metadata.userinfo_endpoint is None:
                return claims
            authorization = {"Authorization": f"Bearer {token['access_token']}"}
            user_info = await self.fetch_json(metadata.userinfo_endpoint, authorization)
            if user_info.get("sub") != claims["sub"]:
                raise jwt.InvalidTokenError("UserInfo and the ID token have different sub claims")
            return user_info | claims

    async def verify_id_token(self, id_token: str, nonce: str, metadata: ProviderMetadata) -> Claims:
        # The keys are fetched at each sign-in, which is rare, so a rotation needs no handling.
        key_set = jwt.PyJWKSet.from_dict(await self.fetch_json(metadata.jwks_uri))
        client_id = self.settings.oidc_client_id
        claims = jwt.decode(
            id_token,
            find_signing_key(id_token, key_set),
            algorithms=ID_TOKEN_ALGORITHMS,
            audience=client_id,
            issuer=metadata.issuer,
            leeway=CLOCK_LEEWAY_SECONDS,
            options={"require": ["sub", "exp", "nonce"]},
        )
        if claims["nonce"] != nonce:
            raise jwt.InvalidTokenError("the ID token's nonce differs from the request's")
        if claims.get("azp", client_id) != client_id:
            raise jwt.InvalidTokenError("the ID token was issued to another client")
        return claims


async def get_login_service(request: Request) -> LoginService:
    login_service: LoginService = request.app.state.login_service
    return login_service


LoginServiceDependency = Annotated[LoginService, Depends(get_login_service)]
