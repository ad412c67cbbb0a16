from fastapi.responses import FileResponse

from gantry.auth.login_service import LoginServiceDependency
from gantry.config.schemas import Authority, Category, Config, EventCategory, Limits, Login, MapRegion
from gantry.core.dependencies import SettingsDependency
from gantry.core.errors import ApiError, ErrorCode, describe_errors
from gantry.core.routing import create_router, describe_file

LOGO_PATH = "/config/logo"

router = create_router("config")


@router.get("/config")
async def get_config(settings: SettingsDependency, login_service: LoginServiceDependency) -> Config:
    """Returns what the app needs before and after sign-in, as the authority configured it."""
    metadata = await login_service.load_metadata()
    categories = settings.categories
    return Config(
        authority=Authority(name=settings.authority_name, logo_url=LOGO_PATH if settings.authority_logo_file else None),
        map_region=MapRegion.model_validate(settings.map_region),
        login=Login(
            authorization_endpoint=metadata.authorization_endpoint,
            client_id=settings.oidc_client_id,
            scopes=settings.oidc_scopes.split(),
        ),
        limits=Limits(),
        event_categories=[
            EventCategory.model_validate(category.model_dump() | {"title": category.event_title})
            for category in categories.event_categories
        ],
        log_categories=[Category.model_validate(category) for category in categories.log_categories],
        crisis_categories=[Category.model_validate(category) for category in categories.crisis_categories],
    )


@router.get(
    LOGO_PATH,
    response_class=FileResponse,
    responses=describe_file("image/png", "image/jpeg") | describe_errors(ErrorCode.NOT_FOUND),
)
async def get_logo(settings: SettingsDependency) -> FileResponse:
    if settings.authority_logo_file is None:
        raise ApiError(ErrorCode.NOT_FOUND, "AUTHORITY_LOGO_FILE is not set.")
    return FileResponse(settings.authority_logo_file)
