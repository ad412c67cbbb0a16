"""The Jinja templates of mail and of the crisis report."""

from datetime import date, datetime, timedelta
from functools import cache
from zoneinfo import ZoneInfo

from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape

from gantry.settings import Settings


def format_duration(duration: timedelta) -> str:
    hours, minutes = divmod(duration // timedelta(minutes=1), 60)
    return f"{hours} h {minutes} min" if hours else f"{minutes} min"


def format_long_date(day: date) -> str:
    return f"{day:%A} {day.day} {day:%B %Y}"


@cache
def create_environment(time_zone: ZoneInfo) -> Environment:
    def format_date_and_time(value: datetime) -> str:
        local_time = value.astimezone(time_zone)
        return f"{local_time.day} {local_time:%b %Y, %H:%M %Z}"

    environment = Environment(
        loader=PackageLoader("gantry"),
        autoescape=select_autoescape(["html"]),
        undefined=StrictUndefined,
        trim_blocks=True,
        lstrip_blocks=True,
    )
    environment.filters.update(
        date_and_time=format_date_and_time,
        time=lambda value: f"{value.astimezone(time_zone):%H:%M}",
        zone=lambda value: value.astimezone(time_zone).tzname(),
        long_date=format_long_date,
        duration=format_duration,
    )
    return environment


def render_template(name: str, settings: Settings, **variables: object) -> str:
    """Renders `templates/<name>`. Times are shown in the authority's time zone."""
    template = create_environment(settings.time_zone).get_template(name)
    return template.render(authority_name=settings.authority_name, time_zone=settings.time_zone, **variables)
