import json

import pytest

from tests.support.media_files import encode_photo
from tests.support.problems import get_problem

pytestmark = pytest.mark.usefixtures("login_service")


async def test_config_gives_the_authority_and_its_region(anonymous):
    config = (await anonymous.get("/config")).json()

    assert config["authority"] == {"name": "Test Mobility", "logoUrl": None}
    assert config["mapRegion"] == {"west": -1.9, "south": 47.9, "east": -1.4, "north": 48.3}


async def test_config_gives_the_discovered_authorization_endpoint(anonymous, login_service):
    assert (await anonymous.get("/config")).json()["login"] == {
        "authorizationEndpoint": f"{login_service.issuer}/authorize",
        "clientId": "gantry",
        "scopes": ["openid", "profile", "email"],
    }


async def test_category_title_defaults_to_its_label(anonymous):
    categories = (await anonymous.get("/config")).json()["eventCategories"]

    titles = {category["id"]: category["title"] for category in categories}
    assert (titles["accident"], titles["otherIncident"]) == ("Accident", "Other incident")


async def test_logo_is_404_unless_configured(anonymous):
    assert get_problem(await anonymous.get("/config/logo")) == (404, "not_found")


class TestWithTheAuthoritysFiles:
    @pytest.fixture
    def settings_overrides(self, tmp_path):
        logo_file, categories_file = tmp_path / "logo.png", tmp_path / "categories.json"
        logo_file.write_bytes(encode_photo(image_format="PNG"))
        categories = {
            "eventCategories": [{"id": "ice", "label": "Verglas", "kind": "incident", "icon": "ac-unit"}],
            "logCategories": [{"id": "note", "label": "Note"}],
            "crisisCategories": [{"id": "order", "label": "Décision"}],
        }
        categories_file.write_text(json.dumps(categories))
        return {"authority_logo_file": logo_file, "categories_file": categories_file}

    async def test_logo_is_public_at_the_configured_url(self, anonymous):
        response = await anonymous.get((await anonymous.get("/config")).json()["authority"]["logoUrl"])

        assert (response.headers["content-type"], response.content) == ("image/png", encode_photo(image_format="PNG"))

    async def test_categories_file_replaces_the_defaults(self, anonymous):
        assert (await anonymous.get("/config")).json()["crisisCategories"] == [{"id": "order", "label": "Décision"}]
