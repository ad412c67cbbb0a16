from gantry.settings import Settings

CENTRE_API_KEY = "centre-key-of-the-tests-0123456789"
TOKEN_SECRET = "token-secret-of-the-tests-0123456789"


def build_environment(database_url, media_directory, **overrides):
    """Returns the variables of a complete configuration. Nothing serves the issuer unless a test overrides it."""
    return {
        "DATABASE_URL": database_url,
        "TOKEN_SECRET": TOKEN_SECRET,
        "CENTRE_API_KEY": CENTRE_API_KEY,
        "MEDIA_DIRECTORY": str(media_directory),
        "AUTHORITY_NAME": "Test Mobility",
        "MAP_REGION": "-1.9,47.9,-1.4,48.3",
        "TIME_ZONE": "Europe/Paris",
        "OIDC_ISSUER": "https://login.invalid",
        "OIDC_CLIENT_ID": "gantry",
        "OIDC_PROFILE_CLAIM": "groups",
    } | overrides


def build_settings(database_url, media_directory, settings_type=Settings, **overrides):
    values = {name.lower(): value for name, value in build_environment(database_url, media_directory).items()}
    return settings_type(**values | overrides)
