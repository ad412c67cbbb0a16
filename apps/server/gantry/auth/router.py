from typing import Annotated

from fastapi import Depends

from gantry.auth import service
from gantry.auth.dependencies import Principal, RequireProfile, require_auth_session
from gantry.auth.identity import read_identity
from gantry.auth.login_service import LoginServiceDependency
from gantry.auth.schemas import Me, SessionCreate, SessionRefresh, Tokens
from gantry.core.dependencies import DatabaseDependency, SettingsDependency
from gantry.core.errors import ErrorCode, describe_errors
from gantry.core.routing import create_router

router = create_router("auth")


@router.post("/auth/session", responses=describe_errors(ErrorCode.TOKEN_INVALID))
async def create_session(
    body: SessionCreate,
    login_service: LoginServiceDependency,
    database: DatabaseDependency,
    settings: SettingsDependency,
) -> Tokens:
    """Exchanges an authorization code for tokens, also for an account without a profile."""
    claims = await login_service.exchange_code(body)
    identity = read_identity(claims, profile_claim=settings.oidc_profile_claim, mapping=settings.oidc_profile_mapping)
    secret = settings.token_secret.get_secret_value()
    return await service.start_auth_session(database, identity=identity, secret=secret)


@router.post("/auth/refresh", responses=describe_errors(ErrorCode.TOKEN_INVALID, ErrorCode.TOKEN_EXPIRED))
async def refresh_session(body: SessionRefresh, database: DatabaseDependency, settings: SettingsDependency) -> Tokens:
    """Rotates the tokens. A refresh token works until its successor is used; its reuse after that revokes both."""
    secret = settings.token_secret.get_secret_value()
    return await service.refresh_auth_session(database, refresh_token=body.refresh_token, secret=secret)


@router.delete("/auth/session", status_code=204)
async def delete_session(
    auth_session_id: Annotated[str, Depends(require_auth_session)], database: DatabaseDependency
) -> None:
    """Revokes this auth session and closes its sockets."""
    await service.revoke_auth_session(database, auth_session_id=auth_session_id)


@router.get("/me")
async def get_me(principal: Annotated[Principal, Depends(RequireProfile())]) -> Me:
    return Me(
        id=principal.user_id,
        display_name=principal.display_name,
        profile=principal.profile,
        active=True,
        permissions=sorted(principal.permissions),
    )
