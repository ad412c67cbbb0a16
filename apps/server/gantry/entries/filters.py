from sqlalchemy import ColumnElement

from gantry.entries.models import TimelineEntry
from gantry.entries.schemas import TimelineParameters


def build_timeline_filters(model: type[TimelineEntry], parameters: TimelineParameters) -> list[ColumnElement[bool]]:
    filters = []
    if parameters.category is not None:
        filters.append(model.category == parameters.category)
    if parameters.created_from is not None:
        filters.append(model.created_at >= parameters.created_from)
    if parameters.created_before is not None:
        filters.append(model.created_at < parameters.created_before)
    if search := parameters.search.strip():
        filters.append(model.text.contains(search, autoescape=True))
    return filters
