"""The categories of events and entries, which an authority can replace with CATEGORIES_FILE."""

from pathlib import Path
from typing import Annotated, TypeVar

from pydantic import AfterValidator, ConfigDict, Field

from gantry.core.errors import build_validation_error
from gantry.core.schemas import CategoryId, Name, RequestModel
from gantry.events.schemas import EventKind

DEFAULT_CATEGORIES_FILE = Path(__file__).with_name("default-categories.json")


class CategoryDefinition(RequestModel):
    model_config = ConfigDict(extra="forbid")

    id: CategoryId
    label: Name


class EventCategoryDefinition(CategoryDefinition):
    kind: EventKind
    icon: Name
    title: Name | None = None

    @property
    def event_title(self) -> str:
        return self.title or self.label


DefinitionT = TypeVar("DefinitionT", bound=CategoryDefinition)


def validate_unique_categories(categories: list[DefinitionT]) -> list[DefinitionT]:
    ids = [category.id for category in categories]
    if repeated_ids := sorted({category_id for category_id in ids if ids.count(category_id) > 1}):
        raise ValueError(f"category ids {repeated_ids} are repeated")
    return categories


CategoryList = Annotated[list[DefinitionT], Field(min_length=1), AfterValidator(validate_unique_categories)]


class Categories(RequestModel):
    model_config = ConfigDict(extra="forbid")

    event_categories: CategoryList[EventCategoryDefinition]
    log_categories: CategoryList[CategoryDefinition]
    crisis_categories: CategoryList[CategoryDefinition]


def load_categories(path: Path) -> Categories:
    return Categories.model_validate_json(path.read_text(encoding="utf-8-sig"))


def find_category(categories: list[DefinitionT], category_id: str) -> DefinitionT | None:
    return next((category for category in categories if category.id == category_id), None)


def require_category(categories: list[DefinitionT], category_id: str) -> DefinitionT:
    category = find_category(categories, category_id)
    if category is None:
        ids = ", ".join(category.id for category in categories)
        raise build_validation_error("body.category", category_id, f"expected one of {ids}")
    return category
