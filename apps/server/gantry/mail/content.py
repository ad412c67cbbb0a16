"""What each kind of mail says."""

from dataclasses import dataclass, replace
from functools import partial

from sqlalchemy import select

from gantry.alerts.models import Alert
from gantry.auth.permissions import Profile
from gantry.core.database import Database
from gantry.core.pagination import fetch_rows
from gantry.crisis.report import CrisisReport, build_crisis_report
from gantry.crisis.service import require_crisis
from gantry.rendering import render_template
from gantry.settings import Settings

MAX_LISTED_ALERT_COUNT = 20
MAX_SUBJECT_LENGTH = 150
OPENED_TEXT = "Open the Crisis tab in Gantry to follow the crisis logbook and add entries."
CLOSED_TEXT = "The crisis logbook is now read-only. You can still read it in Gantry, from Logbook."
ACCESS_ENDED_TEXT = "Your access to the map and the crisis logbook has ended. Thank you for your help."
REPORT_ATTACHED_TEXT = "The crisis logbook is now read-only. The attached crisis report holds the whole timeline."
REPORT_REFUSED_TEXT = f"{CLOSED_TEXT} The mail server did not accept the crisis report as an attachment."


@dataclass(frozen=True, slots=True)
class MailContent:
    subject: str
    text: str
    html: str
    report: CrisisReport | None = None
    # What to send if the mail server refuses this mail, whose report can exceed its size limit.
    fallback: "MailContent | None" = None


def render_mail(name: str, settings: Settings, *, subject: str, **variables: object) -> MailContent:
    if len(subject) > MAX_SUBJECT_LENGTH:
        subject = f"{subject[: MAX_SUBJECT_LENGTH - 1]}…"
    return MailContent(
        subject=subject,
        text=render_template(f"mail/{name}.txt", settings, **variables),
        html=render_template(f"mail/{name}.html", settings, subject=subject, **variables),
    )


async def build_alert_mail(database: Database, settings: Settings, alert_ids: set[str]) -> MailContent:
    select_alerts = (
        select(Alert)
        .where(Alert.id.in_(alert_ids))
        .order_by(Alert.ended_at.is_not(None), Alert.started_at.desc(), Alert.id)
        .limit(MAX_LISTED_ALERT_COUNT)
    )
    async with database.open_reader() as connection:
        alerts = await fetch_rows(connection, select_alerts)
    heading = "Critical alert" if len(alert_ids) == 1 else f"{len(alert_ids):,} critical alerts"
    return render_mail(
        "critical_alerts",
        settings,
        subject=f"{heading}: {alerts[0]['message']}",
        heading=heading,
        alerts=alerts,
        unlisted_count=len(alert_ids) - len(alerts),
    )


async def build_crisis_mail(
    database: Database, settings: Settings, crisis_id: str, *, is_closing: bool, profile: Profile
) -> MailContent:
    """An external user gets only the name and the times, and a supervisor the report on closing."""
    async with database.open_reader() as connection:
        crisis = await require_crisis(connection, crisis_id)
    heading = "Crisis closed" if is_closing else "Crisis opened"
    render_crisis_mail = partial(
        render_mail,
        "crisis",
        settings,
        subject=f"{heading}: {crisis.name}",
        heading=heading,
        crisis=crisis,
        is_closing=is_closing,
        shows_user_names=profile is not Profile.EXTERNAL,
    )
    if not is_closing:
        return render_crisis_mail(next_step=OPENED_TEXT)
    if profile is not Profile.SUPERVISOR:
        return render_crisis_mail(next_step=ACCESS_ENDED_TEXT if profile is Profile.EXTERNAL else CLOSED_TEXT)
    return replace(
        render_crisis_mail(next_step=REPORT_ATTACHED_TEXT),
        report=await build_crisis_report(database, settings, crisis_id),
        fallback=render_crisis_mail(next_step=REPORT_REFUSED_TEXT),
    )
