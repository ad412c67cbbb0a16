import math
from datetime import timedelta
from unittest.mock import AsyncMock

import pytest
from prometheus_client.parser import text_string_to_metric_families
from sqlalchemy.exc import OperationalError

from gantry.core.time import get_current_time
from gantry.operations import metrics
from tests.support.factories import create_id


async def read_metric(centre, name, **labels):
    families = text_string_to_metric_families((await centre.get("/metrics")).raise_for_status().text)
    samples = (sample for family in families for sample in family.samples)
    return sum(sample.value for sample in samples if sample.name == name and sample.labels == labels)


async def test_requests_are_counted_by_route_template(agent, centre):
    name = "gantry_http_request_duration_seconds_count"
    labels = {"method": "GET", "route": "/events/{id}", "status": "404"}
    count_before = await read_metric(centre, name, **labels)

    await agent.get("/events/first")
    await agent.get("/events/second")

    assert await read_metric(centre, name, **labels) == count_before + 2


async def test_centre_contact_age_is_infinite_before_the_first_contact(centre):
    assert await read_metric(centre, "gantry_centre_contact_age_seconds") == math.inf


async def test_centre_contact_age_counts_from_the_last_heartbeat(centre, time_machine):
    time_machine.move_to(get_current_time(), tick=False)
    await centre.post("/centre/heartbeat")

    time_machine.shift(timedelta(seconds=90))

    assert await read_metric(centre, "gantry_centre_contact_age_seconds") == pytest.approx(90)


async def test_unsent_mail_is_counted(sign_in, centre):
    supervisor = await sign_in("supervisor", email="dana@example.org")

    await supervisor.post("/crisis", json={"id": create_id(), "name": "Flood"})

    assert await read_metric(centre, "gantry_unsent_mails") == 1


async def test_metrics_report_a_database_outage_and_still_answer(centre, monkeypatch):
    error = OperationalError("SELECT", None, ConnectionError())
    monkeypatch.setattr(metrics, "count_unsent_mail", AsyncMock(side_effect=error))

    assert await read_metric(centre, "gantry_database_up") == 0
